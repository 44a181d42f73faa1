import type { team as english } from '@/locales/en/team';

export const team: typeof english = {};
