import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing `FormScreen` to a field. Null outside one. */
export const FieldScrollContext = createContext<((field: View) => Promise<void>) | null>(null);
