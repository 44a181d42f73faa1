import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { brandColors } from '@/constants/theme';

/** The `trailing` of a list row whose action is under way. */
export function RowSpinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={brandColors.orange} />;
}
