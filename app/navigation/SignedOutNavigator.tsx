import { ProfileSetupScreen } from '@/app/auth/ProfileSetupScreen';
import { RegisterScreen } from '@/app/auth/RegisterScreen';
import { SignInCodeScreen } from '@/app/auth/SignInCodeScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';

import { type LinkOpener, NavigationRoot, Stack } from './NavigationRoot';

const openLink: LinkOpener = (navigation, link) => {
  if (link.kind !== 'sign_in') return false;
  // Merging keeps the address and the purpose of a request that is still on screen.
  navigation.navigate('SignInCode', { code: link.code }, { merge: true });
  return true;
};

export function SignedOutNavigator() {
  return (
    <NavigationRoot openLink={openLink}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
