import type { report as english } from '@/locales/en/report';

export const report: typeof english = {};
