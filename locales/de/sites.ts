import type { sites as english } from '@/locales/en/sites';

export const sites: typeof english = {};
