import { SignInScreen } from '@/app/auth/SignInScreen';

import { type LinkOpener, NavigationRoot, Stack } from './NavigationRoot';

const openLink: LinkOpener = (navigation, link) => {
  if (link.kind !== 'sign_in') return false;
  navigation.navigate('SignInCode', { code: link.code });
  return true;
};

export function SignedOutNavigator() {
  return (
    <NavigationRoot openLink={openLink}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
