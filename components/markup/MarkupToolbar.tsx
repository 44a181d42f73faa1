import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { markupColors, radius, sizes, spacing } from '@/constants/theme';
import { MARKUP_COLORS, MARKUP_TOOLS, type MarkupTool, type Shape } from '@/domain/markup';
import { createThemedStyles } from '@/hooks/useTheme';
import type { IconName } from '@/types/icon';
import { playSelectionHaptic } from '@/utils/haptics';

export type Brush = Pick<Shape, 'tool' | 'color'>;

const TOOL_ICONS: Record<MarkupTool, IconName> = {
  pen: 'pencil',
  arrow: 'arrow-forward',
  circle: 'ellipse-outline',
};

export function MarkupToolbar({ brush, onChange }: { brush: Brush; onChange: (brush: Brush) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeBrush(changes: Partial<Brush>): void {
    playSelectionHaptic();
    onChange({ ...brush, ...changes });
  }

  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label={t('markup.toolLabel')} style={styles.tools}>
        {MARKUP_TOOLS.map((tool) => {
          const isSelected = tool === brush.tool;
          const color = isSelected ? 'onPrimary' : 'white';
          return (
            <Touchable
              key={tool}
              role="radio"
              aria-label={t(`markup.tool.${tool}`)}
              aria-checked={isSelected}
              onPress={() => changeBrush({ tool })}
              style={[styles.tool, isSelected && styles.selectedTool]}
            >
              <Icon name={TOOL_ICONS[tool]} color={color} />
              <Text variant="captionBold" color={color} maxFontSizeMultiplier={1.2}>
                {t(`markup.tool.${tool}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View role="radiogroup" aria-label={t('markup.colorLabel')} style={styles.colors}>
        {MARKUP_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`markup.color.${color}`)}
            aria-checked={color === brush.color}
            onPress={() => changeBrush({ color })}
            style={[styles.colorTarget, color === brush.color && styles.selectedColor]}
          >
            <View style={[styles.swatch, { backgroundColor: markupColors[color] }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tools: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.input,
    borderRadius: radius.control,
    backgroundColor: colors.solidHighlight,
  },
  selectedTool: { backgroundColor: colors.primary },
  colors: { flexDirection: 'row' },
  colorTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selectedColor: { borderWidth: 3, borderColor: colors.white },
  swatch: { width: 32, height: 32, borderRadius: radius.round },
}));
