import type { inspections as english } from '@/locales/en/inspections';

export const inspections: typeof english = {};
