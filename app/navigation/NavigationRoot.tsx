import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { FeedbackHost } from '@/components/ui/FeedbackHost';
import type { AppLink } from '@/domain/appLinks';
import { useTheme } from '@/hooks/useTheme';
import type { RootStackParamList } from '@/types/navigation';

import { clearPendingLink, usePendingLinkStore } from './useIncomingLinks';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Returns false to leave the link for the other navigator. */
export type LinkOpener = (navigation: NavigationContainerRef<RootStackParamList>, link: AppLink) => boolean;

type NavigationRootProps = { openLink: LinkOpener; children: ReactNode };

export function NavigationRoot({ openLink, children }: NavigationRootProps) {
  const { isDark, colors } = useTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const link = usePendingLinkStore((state) => state.link);

  useEffect(() => {
    if (isReady && link && openLink(navigation, link)) clearPendingLink();
  }, [isReady, link, navigation, openLink]);

  function handleReady(): void {
    setIsReady(true);
    hideSplashScreen();
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, surface, text, border, primary } = colors;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: surface, text, border, primary },
  };
  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={handleReady}>
      <FeedbackHost>{children}</FeedbackHost>
    </NavigationContainer>
  );
}
