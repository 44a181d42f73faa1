import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { playSelectionHaptic } from '@/utils/haptics';

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();

  function changeValue(delta: number) {
    playSelectionHaptic();
    onChange(value + delta);
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="small" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <IconButton
        variant="fill"
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="fill"
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  value: { minWidth: 40 },
});
