import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { create } from 'zustand';

import { useDeferredWhileCovered } from './useDeferredWhileCovered';

const Stack = createNativeStackNavigator();

/** Changes a store under two screens, and returns the values that each has rendered since. */
function changeStatus(): Record<string, string[]> {
  const useStatus = create(() => 'released');
  let valuesByScreen: Record<string, string[]> = {};
  const recordValue = (name: string, value: string) => (valuesByScreen[name] ??= []).push(value);

  function StatusScreen({ route }: { route: { name: string } }) {
    recordValue(route.name, useDeferredWhileCovered(useStatus()));
    return null;
  }

  render(
    <NavigationContainer initialState={{ index: 1, routes: [{ name: 'Covered' }, { name: 'Front' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Covered" component={StatusScreen} />
        <Stack.Screen name="Front" component={StatusScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  valuesByScreen = {};
  act(() => useStatus.setState('blocked', true));
  return valuesByScreen;
}

test('never gives the screen in front an outdated value', () => {
  expect(new Set(changeStatus().Front)).toEqual(new Set(['blocked']));
});

test('gives a covered screen the new value in a second render', () => {
  expect(changeStatus().Covered).toEqual(['released', 'blocked']);
});
