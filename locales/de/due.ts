import type { due as english } from '@/locales/en/due';

export const due: typeof english = {};
