import type { events as english } from '@/locales/en/events';

export const events: typeof english = {};
