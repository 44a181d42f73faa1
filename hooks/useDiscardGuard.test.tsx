import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { Text } from '@/components/ui/Text';
import { pressButtons } from '@/dev/testing/formActions';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import '@/locales/i18n';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <Text>Sites</Text>;
}

function ChangedFormScreen() {
  const navigation = useNavigation();
  const { allowLeave } = useDiscardGuard(true);

  function saveForm() {
    allowLeave();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Back" onPress={() => navigation.goBack()} />
      <Button label="Save" onPress={saveForm} />
    </>
  );
}

beforeEach(() => {
  render(
    <NavigationContainer initialState={{ index: 1, routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={ChangedFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: FeedbackHost },
  );
});

test('stays on a changed form when the user keeps editing', async () => {
  await pressButtons('Back', 'Keep editing');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('leaves a changed form when the user discards it', async () => {
  await pressButtons('Back', 'Discard');

  expect(await screen.findByText('Sites')).toBeOnTheScreen();
});

test('leaves without asking after a save', async () => {
  await pressButtons('Save');

  expect(await screen.findByText('Sites')).toBeOnTheScreen();
});
