import type { reminders as english } from '@/locales/en/reminders';

export const reminders: typeof english = {};
