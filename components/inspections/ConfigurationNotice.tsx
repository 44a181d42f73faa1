import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getConfiguration, isSameConfiguration } from '@/domain/scaffoldStatus';
import type { Configuration } from '@/types/records';
import { formatConfiguration } from '@/utils/formatScaffold';

type ConfigurationNoticeProps = {
  inspected: Configuration;
  current: Configuration;
  onAccept: (configuration: Configuration) => void;
};

/** Asks before an edit by someone else replaces the configuration under inspection. */
export function ConfigurationNotice({ inspected, current, onAccept }: ConfigurationNoticeProps) {
  const { t } = useTranslation();
  if (isSameConfiguration(inspected, current)) return null;
  return (
    <Notice
      tone="yellow"
      icon="construct-outline"
      title={t('inspections.configurationChanged.title')}
      message={t('inspections.configurationChanged.message', {
        inspected: formatConfiguration(t, inspected),
        current: formatConfiguration(t, current),
      })}
      action={{
        label: t('inspections.configurationChanged.accept'),
        onPress: () => onAccept(getConfiguration(current)),
      }}
    />
  );
}
