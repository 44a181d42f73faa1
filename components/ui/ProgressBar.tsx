import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

type ProgressBarProps = {
  value: number;
  total: number;
  /** The accessible name. */
  label: string;
  /** Shows "6 of 10" beside the bar. */
  isCountShown?: boolean;
};

export function ProgressBar({ value, total, label, isCountShown = true }: ProgressBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      {isCountShown && (
        <Text variant="captionBold" color="textSecondary">
          {t('common.progress', { value, total })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, borderRadius: radius.round, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.primary },
}));
