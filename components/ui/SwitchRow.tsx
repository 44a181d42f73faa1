import { View } from 'react-native';

import { ToggleRow, type ToggleProps } from '@/components/ui/ToggleRow';
import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export function SwitchRow(props: ToggleProps) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, props.value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ToggleRow {...props} role="switch" indicator={indicator} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 2, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.white },
}));
