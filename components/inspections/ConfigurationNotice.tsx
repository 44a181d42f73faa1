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

/** Names the configuration under inspection, and asks before an edit by someone else replaces it. */
export function ConfigurationNotice({ inspected, current, onAccept }: ConfigurationNoticeProps) {
  const { t } = useTranslation();
  const inspectedText = formatConfiguration(t, inspected);
  if (isSameConfiguration(inspected, current))
    return <Notice icon="layers-outline" message={inspectedText} />;
  return (
    <Notice
      tone="yellow"
      icon="construct-outline"
      title={t('inspections.configurationChanged.title')}
      message={t('inspections.configurationChanged.message', {
        inspected: inspectedText,
        current: formatConfiguration(t, current),
      })}
      action={{
        label: t('inspections.configurationChanged.accept'),
        onPress: () => onAccept(getConfiguration(current)),
      }}
    />
  );
}
