import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/**
 * Lets a screen that is not in front render a change at low priority, so that it does not delay a save. The screen in
 * front always gets the current value. Pass the result to a memoised component.
 */
export function useDeferredWhileCovered<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
