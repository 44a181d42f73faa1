import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DueScreen } from '@/app/due/DueScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { SitesScreen } from '@/app/sites/SitesScreen';
import { Icon, type IconName } from '@/components/ui/Icon';
import { typography } from '@/constants/theme';
import { countDueItems } from '@/domain/dueItems';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useTheme } from '@/hooks/useTheme';
import type { TabParamList } from '@/types/navigation';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 99;
/** Keeps the icon recognisable beside a count of two digits. */
const BADGE_OVERHANG = 12;

function getTabOptions(title: string, icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : icon} size={26} color={focused ? 'accent' : 'textSecondary'} />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const dueCount = useSnapshot(({ sites, today }) =>
    sites.reduce((sum, site) => sum + countDueItems(site, today), 0),
  );
  const dueBadge = dueCount > 0 && {
    tabBarBadge: dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount,
    tabBarAccessibilityLabel: `${t('common.tabs.due')}, ${dueCount}`,
  };

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: tones.accent.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.captionBold, fontFamily: 'System' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: {
          backgroundColor: tones.red.solid,
          color: tones.red.onSolid,
          fontFamily: 'System',
          fontWeight: '700',
          end: -BADGE_OVERHANG,
        },
      }}
    >
      <Tabs.Screen
        name="Sites"
        component={SitesScreen}
        options={getTabOptions(t('common.tabs.sites'), 'business-outline', 'business')}
      />
      <Tabs.Screen
        name="Due"
        component={DueScreen}
        options={{ ...getTabOptions(t('common.tabs.due'), 'alarm-outline', 'alarm'), ...dueBadge }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t('common.tabs.settings'), 'settings-outline', 'settings')}
      />
    </Tabs.Navigator>
  );
}
