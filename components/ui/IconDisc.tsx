import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { radius, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type IconDiscProps = { icon: IconName; tone?: Tone; variant?: 'tint' | 'solid'; size?: number };

export function IconDisc({ icon, tone = 'accent', variant = 'tint', size = 36 }: IconDiscProps) {
  const { solid, onSolid, tint, text } = useTheme().tones[tone];
  const isSolid = variant === 'solid';
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: isSolid ? solid : tint }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={isSolid ? onSolid : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
