import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { brandColors, radius } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatInitials } from '@/utils/formatText';

type AvatarProps = { name: string; size?: number };

export function Avatar({ name, size = 40 }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant={size >= 48 ? 'heading' : 'label'} color="white" allowFontScaling={false}>
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: isDark ? colors.border : brandColors.navy,
  },
}));
