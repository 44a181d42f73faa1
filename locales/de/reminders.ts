import type { reminders as english } from '@/locales/en/reminders';

export const reminders: typeof english = {
  request: {
    title: 'Keine Frist verpassen',
    message:
      'Lassen Sie sich um 07:00 Uhr erinnern, bevor eine Freigabe abläuft oder ein Mangel fällig wird.',
    action: 'Erinnerungen einschalten',
  },
  weeklyTitle_one: '{{count}} Frist in dieser Woche',
  weeklyTitle_other: '{{count}} Fristen in dieser Woche',
  combinedTitle: '{{deadlineCount}} Fristen stehen an',
  more: 'und {{omittedCount}} mehr',
  inspection: {
    leadTitle_one: 'Prüfung morgen fällig',
    leadTitle_other: 'Prüfung in {{count}} Tagen fällig',
    todayTitle: 'Prüfung heute fällig',
    overdueTitle: 'Prüfung überfällig',
    line: '{{scaffold}} ({{site}}): prüfen bis {{date}}',
    overdueLine: '{{scaffold}} ({{site}}): nicht betreten, Prüfung war am {{date}} fällig',
  },
  defect: {
    leadTitle_one: 'Mangel morgen fällig',
    leadTitle_other: 'Mangel in {{count}} Tagen fällig',
    todayTitle: 'Mangel heute fällig',
    overdueTitle: 'Mangel überfällig',
    line: '{{scaffold}} ({{site}}): Mangel beheben bis {{date}}',
    overdueLine: '{{scaffold}} ({{site}}): Mangel war am {{date}} fällig',
  },
  blockTitle_one: 'Gerüst gesperrt: nicht betreten',
  blockTitle_other: '{{count}} Gerüste gesperrt: nicht betreten',
};
