import { View } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { type Appearance, EVENT_APPEARANCE, TRAFFIC_LIGHT_APPEARANCE } from '@/constants/statusAppearance';
import { radius } from '@/constants/theme';
import type { CheckDayState } from '@/domain/checkCalendar';
import { createThemedStyles } from '@/hooks/useTheme';

type DayMarkProps = { state: CheckDayState; size?: number };

const APPEARANCE: Record<Exclude<CheckDayState, 'due' | 'not_required'>, Appearance> = {
  checked: TRAFFIC_LIGHT_APPEARANCE.green,
  defect: TRAFFIC_LIGHT_APPEARANCE.yellow,
  unused: EVENT_APPEARANCE.unused_today,
  missed: { tone: 'red', icon: 'close' },
};

export function DayMark({ state, size = 32 }: DayMarkProps) {
  const styles = useStyles();
  if (state === 'due' || state === 'not_required')
    return <View style={[styles[state], { width: size, height: size }]} />;
  return <IconDisc {...APPEARANCE[state]} size={size} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  due: { borderRadius: radius.round, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.primary },
  not_required: { borderRadius: radius.round, backgroundColor: colors.fill },
}));
