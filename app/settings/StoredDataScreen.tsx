import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { ExplanationItem } from '@/components/settings/ExplanationItem';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';

const SECTIONS = [
  {
    key: 'what',
    items: [
      { key: 'account', icon: 'person-outline' },
      { key: 'records', icon: 'document-text-outline' },
      { key: 'photos', icon: 'camera-outline' },
      { key: 'location', icon: 'location-outline' },
    ],
  },
  {
    key: 'where',
    items: [
      { key: 'phone', icon: 'phone-portrait-outline' },
      { key: 'server', icon: 'server-outline' },
      { key: 'team', icon: 'people-outline' },
      { key: 'tracking', icon: 'eye-off-outline' },
    ],
  },
] as const;

export function StoredDataScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('settings.storedData.title')} />}>
      {SECTIONS.map((section) => (
        <Fragment key={section.key}>
          <SectionHeader title={t(`settings.storedData.${section.key}`)} />
          <Card>
            {section.items.map(({ key, icon }) => (
              <ExplanationItem
                key={key}
                icon={icon}
                title={t(`settings.storedData.${key}.title`)}
                text={t(`settings.storedData.${key}.text`)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
