import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import type { ScaffoldOverview } from '@/domain/overview';
import { useSnapshot } from '@/hooks/useSnapshot';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { buildHeadline, listBannerNotes } from './bannerContent';

const DISC_SIZE = 56;
/** Keeps "bis 14.01.2027" on one line beside the disc. */
const MAX_TITLE_FONT_SCALE = 1.2;

export function StatusBanner({ overview }: { overview: ScaffoldOverview }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const snapshot = useSnapshot((current) => current);
  const { tone, icon, title, detail } = buildHeadline(t, overview, snapshot);
  const isUsable = tone === 'green';
  const detailText = (
    <Text variant="small" color="white">
      {detail}
    </Text>
  );

  return (
    <View
      testID="status-banner"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].solid }]}
    >
      <View style={styles.headline}>
        <View style={styles.disc}>
          <Icon name={icon} size={30} color="white" />
        </View>
        <View style={styles.texts}>
          <Text
            role="heading"
            variant={tone === 'red' ? 'display' : 'pageTitle'}
            color="white"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
          {!isUsable && detailText}
        </View>
      </View>
      {isUsable && detailText}
      {listBannerNotes(t, overview, snapshot).map((note, index) => (
        <View key={index} style={styles.note}>
          <Icon name={note.icon} size={18} color="white" />
          <Text variant="smallMedium" color="white" style={styles.texts}>
            {note.text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.banner },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.solidHighlight,
  },
  texts: { flex: 1 },
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.solidShade,
  },
}));
