import { radius, sizes, spacing, typography } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** The box that text, search, date and select fields share. */
export const useInputStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderWidth: 1,
    // A thicker border takes this padding, so the content does not move.
    padding: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  focused: { borderWidth: 2, padding: 0, borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderWidth: 2, padding: 0, borderColor: tones.red.text },
  leadingIcon: { paddingLeft: sizes.cardPadding, marginRight: -spacing.xs },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
