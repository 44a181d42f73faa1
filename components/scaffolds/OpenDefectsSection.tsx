import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DefectCard } from '@/components/defects/DefectCard';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScaffoldOverview } from '@/domain/overview';

type OpenDefectsSectionProps = { overview: ScaffoldOverview; isReadOnly: boolean };

const PAGE_SIZE = 5;

export function OpenDefectsSection({ overview, isReadOnly }: OpenDefectsSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { scaffold, openDefects, status } = overview;
  const reportAction = {
    label: t('scaffolds.defects.report'),
    onPress: () => navigation.navigate('DefectEditor', { scaffoldId: scaffold.id }),
  };
  if (isReadOnly && openDefects.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('scaffolds.defects.title')}
        count={openDefects.length || undefined}
        action={isReadOnly ? undefined : reportAction}
      />
      {openDefects.slice(0, visibleCount).map((defect) => (
        <DefectCard key={defect.id} defect={defect} />
      ))}
      {openDefects.length > visibleCount && (
        <Button
          variant="text"
          label={t('scaffolds.defects.showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
      {openDefects.length === 0 && (
        <ListGroup>
          <ListRow
            icon="construct-outline"
            tone="grey"
            titleColor="textSecondary"
            title={t(status === 'loading' ? 'common.loading' : 'scaffolds.defects.empty')}
          />
        </ListGroup>
      )}
    </>
  );
}
