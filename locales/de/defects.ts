import type { defects as english } from '@/locales/en/defects';

export const defects: typeof english = {};
