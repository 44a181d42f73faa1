import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { brandColors } from '@/constants/theme';

type LogoProps = { size?: number };

export function Logo({ size = 40 }: LogoProps) {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 48 48"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect width={48} height={48} rx={12} fill={brandColors.navy} />
        <Path d="M13 9v30M35 9v30M9.5 15h29M9.5 34h29" stroke={brandColors.white} strokeWidth={2.6} />
        <Path d="M18 24.5l4.5 4.5 8-9" stroke={brandColors.orange} strokeWidth={3.8} />
      </Svg>
    </View>
  );
}
