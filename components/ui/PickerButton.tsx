import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useInputStyles } from '@/components/ui/inputStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';

type PickerButtonProps = {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  isOpen: boolean;
  isInvalid: boolean;
  onPress: () => void;
};

/** The box of a field whose value is picked, not typed. Its accessible name is "label: value". */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isOpen,
  isInvalid,
  onPress,
}: PickerButtonProps) {
  const inputStyles = useInputStyles();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${valueText ?? placeholder}`}
      aria-expanded={isOpen}
      onPress={handlePress}
      style={[inputStyles.box, isOpen && inputStyles.focused, isInvalid && inputStyles.invalid]}
    >
      {icon && (
        <View style={inputStyles.leadingIcon}>
          <Icon name={icon} color="textSecondary" />
        </View>
      )}
      <Text color={valueText === undefined ? 'textSecondary' : 'text'} style={styles.value}>
        {valueText ?? placeholder}
      </Text>
      <View style={styles.chevron}>
        <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size={18} color="inputBorder" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.sm },
  chevron: { paddingRight: spacing.md },
});
