import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';

type AuthLinkProps = { question: string; label: string; onPress: () => void };

/** The line under the card: "New here? Create account". */
export function AuthLink({ question, label, onPress }: AuthLinkProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <Text variant="small" color="textSecondary" align="center">
        {question}{' '}
        <Text variant="label" color="accent">
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
