import type { tags as english } from '@/locales/en/tags';

export const tags: typeof english = {};
