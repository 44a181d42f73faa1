import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ANSWER_APPEARANCE } from '@/constants/statusAppearance';
import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import type { AnswerValue } from '@/types/records';
import { playSelectionHaptic } from '@/utils/haptics';

type AnswerButtonsProps = {
  label: string;
  value: AnswerValue | undefined;
  onChange: (value: AnswerValue) => void;
};

const ANSWER_VALUES = ['yes', 'no', 'na'] as const;

export function AnswerButtons({ label, value, onChange }: AnswerButtonsProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();

  function selectValue(option: AnswerValue): void {
    playSelectionHaptic();
    onChange(option);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {ANSWER_VALUES.map((option) => {
        const { tone, icon } = ANSWER_APPEARANCE[option];
        const isSelected = option === value;
        const idleColor = option === 'na' ? 'textSecondary' : 'text';
        const color = isSelected ? tones[tone].onSolid : idleColor;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={t(`terms.answer.${option}`)}
            aria-checked={isSelected}
            onPress={() => selectValue(option)}
            style={[
              styles.button,
              option === 'na' && styles.narrow,
              isSelected && { backgroundColor: tones[tone].solid },
            ]}
          >
            {option !== 'na' && <Icon name={icon} color={color} />}
            <Text variant="bodyBold" color={color}>
              {t(`terms.answer.${option}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.button,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  narrow: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto', minWidth: 78, paddingHorizontal: spacing.md },
}));
