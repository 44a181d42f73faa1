import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

/** Calls `listener` with all values after each change, without rendering the form again. */
export function useFormChanges<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  listener: (values: Values) => unknown,
): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => void notifyListener(values) }),
    [subscribe],
  );
}
