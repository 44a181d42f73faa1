import type { scaffolds as english } from '@/locales/en/scaffolds';

export const scaffolds: typeof english = {};
