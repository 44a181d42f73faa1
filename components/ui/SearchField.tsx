import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useInputStyles } from '@/components/ui/inputStyles';
import { sizes } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[inputStyles.box, styles.box, isFocused && inputStyles.focused, style]}>
      <View style={inputStyles.leadingIcon}>
        <Icon name="search" color="textSecondary" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { minHeight: sizes.button, borderColor: colors.border, backgroundColor: colors.surface },
}));
