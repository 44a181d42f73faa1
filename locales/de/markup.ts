import type { markup as english } from '@/locales/en/markup';

export const markup: typeof english = {};
