import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useInputStyles } from '@/components/ui/inputStyles';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type TextFieldProps = Omit<FieldProps, 'focusRef'> &
  Omit<TextInputProps, 'style' | 'secureTextEntry'> & {
    icon?: IconName;
    /** A unit after the value, such as "kN/m²". */
    suffix?: string;
    /** Hides the text and adds the button that reveals it. */
    isPassword?: boolean;
    /** Makes the return key read "Next" and call this, with the keyboard left open. */
    onNext?: () => void;
    ref?: Ref<TextInput>;
  };

const PASSWORD_PROPS: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export function TextField({
  label,
  labelDetail,
  hint,
  error,
  icon,
  suffix,
  isPassword = false,
  onNext,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} labelDetail={labelDetail} hint={hint} error={error}>
      <View style={[inputStyles.box, isFocused && inputStyles.focused, !!error && inputStyles.invalid]}>
        {icon && (
          <View style={[inputStyles.leadingIcon, inputProps.multiline && styles.multilineIcon]}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={hint}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
          {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 84,
    maxHeight: 180,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: spacing.lg },
  suffix: { paddingRight: sizes.cardPadding },
});
