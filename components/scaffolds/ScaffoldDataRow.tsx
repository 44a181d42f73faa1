import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ScaffoldFields } from '@/domain/overview';
import { formatDate } from '@/utils/formatDate';
import { formatConfiguration, formatScaffoldPlacement } from '@/utils/formatScaffold';
import { joinLines } from '@/utils/formatText';

import { CallErectorButton } from './CallErectorButton';

/** Opens the scaffold's data, which a dismantled or archived scaffold has no editor to show. */
export function ScaffoldDataRow({ scaffold }: { scaffold: ScaffoldFields }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('scaffolds.data.title');
  const configuration = formatConfiguration(t, scaffold);
  const placement = formatScaffoldPlacement(t, scaffold);
  const erector = joinLines(scaffold.erector, scaffold.erector_address, scaffold.erector_phone);
  const facts = [
    { label: t('scaffolds.editor.label'), value: scaffold.label },
    { label: t('scaffolds.data.placement'), value: placement },
    { label: t('scaffolds.data.configuration'), value: configuration },
    { label: t('scaffolds.editor.restrictions'), value: scaffold.usage_restrictions },
    { label: t('scaffolds.editor.erectedOn'), value: formatDate(scaffold.erected_on) },
    { label: t('terms.erector'), value: erector },
  ];

  return (
    <>
      <ListGroup>
        <ListRow
          icon="information"
          title={title}
          subtitle={placement || configuration}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {facts.map(({ label, value }) => (
          <Field key={label} label={label}>
            <Text color={value ? 'text' : 'textSecondary'}>{value || t('common.notSpecified')}</Text>
          </Field>
        ))}
        <CallErectorButton scaffold={scaffold} />
      </BottomSheet>
    </>
  );
}
