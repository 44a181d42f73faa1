import type { calendar as english } from '@/locales/en/calendar';

export const calendar: typeof english = {};
