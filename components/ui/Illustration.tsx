import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

export type IllustrationName = 'scaffold' | 'allDone' | 'noResults' | 'error';

type IllustrationProps = { name: IllustrationName };

const DRAWINGS = {
  scaffold: ScaffoldDrawing,
  allDone: ChecklistDrawing,
  noResults: SearchDrawing,
  error: BarrierDrawing,
};

export function Illustration({ name }: IllustrationProps) {
  const { tones } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={176} height={176} viewBox="0 0 176 176">
        <Circle cx={88} cy={88} r={88} fill={tones.accent.tint} />
        <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
          <Drawing />
        </G>
      </Svg>
    </View>
  );
}

function ScaffoldDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={62}
        y={34}
        width={86}
        height={118}
        rx={4}
        fill={colors.surface}
        stroke={colors.border}
        strokeWidth={2}
      />
      {[48, 84, 120].map((y) => (
        <Rect key={y} x={110} y={y} width={24} height={y === 120 ? 32 : 22} rx={2} fill={colors.fill} />
      ))}
      <Path d="M34 24v128M94 24v128M28 38h72M34 114l60-40M8 152h160" stroke={colors.text} />
      <Path d="M26 74h76M26 114h76" stroke={colors.primary} strokeWidth={6} />
    </>
  );
}

function ChecklistDrawing() {
  const { colors, tones } = useTheme();
  return (
    <>
      <Rect x={44} y={32} width={84} height={112} rx={10} fill={colors.surface} stroke={colors.text} />
      <Rect x={68} y={24} width={36} height={16} rx={6} fill={colors.primary} />
      <Path d="M58 64l5 5 9-10M58 90l5 5 9-10M58 116l5 5 9-10" stroke={colors.primary} />
      <Path d="M84 65h30M84 91h30M84 117h14" stroke={colors.border} strokeWidth={6} />
      <Circle cx={128} cy={130} r={24} fill={tones.green.solid} />
      <Path d="M117 130l8 8 14-16" stroke={tones.green.onSolid} strokeWidth={5} />
    </>
  );
}

function SearchDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={38}
        y={32}
        width={84}
        height={108}
        rx={8}
        fill={colors.surface}
        stroke={colors.border}
        strokeWidth={2}
      />
      <Path d="M54 54h52M54 74h30M54 94h16M54 114h20" stroke={colors.border} strokeWidth={6} />
      <Path d="M128 122l20 20" stroke={colors.primary} strokeWidth={9} />
      <Circle cx={106} cy={100} r={28} fill={colors.surface} stroke={colors.text} />
      <Path d="M97 91l18 18M115 91l-18 18" stroke={colors.primary} />
    </>
  );
}

function BarrierDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M50 54v86M126 54v86M20 140h136M50 116h76" stroke={colors.text} />
      <Rect x={30} y={66} width={116} height={30} rx={4} fill={colors.surface} />
      <Path
        d="M38 96l16-30h16l-16 30zM72 96l16-30h16l-16 30zM106 96l16-30h16l-16 30z"
        fill={colors.primary}
      />
      <Rect x={30} y={66} width={116} height={30} rx={4} stroke={colors.text} />
      <Circle cx={50} cy={46} r={9} fill={colors.primary} />
      <Circle cx={126} cy={46} r={9} fill={colors.primary} />
    </>
  );
}
