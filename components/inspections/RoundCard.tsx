import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { brandColors, radius, spacing } from '@/constants/theme';
import type { ScaffoldFields } from '@/domain/overview';
import type { PressHandler } from '@/hooks/useAsyncPress';
import { createThemedStyles } from '@/hooks/useTheme';

type RoundCardProps = {
  scaffold: ScaffoldFields;
  roundScaffoldIds: string[];
  onSkip: () => void;
  onMarkUnused: PressHandler;
};

/** Opens each check of a round, so that nobody answers for the scaffold that they have just left. */
export function RoundCard({ scaffold, roundScaffoldIds, onSkip, onMarkUnused }: RoundCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = roundScaffoldIds.indexOf(scaffold.id);
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <Text variant="overline" color="primary">
          {t('inspections.round.position', { number: currentIndex + 1, total: roundScaffoldIds.length })}
        </Text>
        <Text role="heading" variant="pageTitle" color="white" numberOfLines={3}>
          {scaffold.label}
        </Text>
        {scaffold.location_text !== '' && (
          <Text variant="small" color="white" numberOfLines={2}>
            {scaffold.location_text}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          variant="neutral"
          label={t('terms.eventKind.unused_today')}
          onPress={onMarkUnused}
          style={styles.action}
        />
        <Button
          variant="neutral"
          label={t('inspections.round.skip')}
          onPress={onSkip}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.banner,
    backgroundColor: brandColors.navy,
  },
  texts: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
