import type { defects as english } from '@/locales/en/defects';

export const defects: typeof english = {
  fixBy: 'Beheben bis {{date}}',
  wasDue: 'Überfällig seit {{date}}',
};
