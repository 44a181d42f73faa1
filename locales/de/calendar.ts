import type { calendar as english } from '@/locales/en/calendar';

export const calendar: typeof english = {
  title: 'Kontrollkalender',
  previousMonth: 'Vorheriger Monat',
  nextMonth: 'Nächster Monat',
  today: {
    due: 'Heute fällig',
    checked: 'Heute kontrolliert',
    unused: 'Heute nicht genutzt',
    not_due: 'Heute nicht fällig',
  },
  state: {
    checked: 'Kontrolliert',
    defect: 'Mangel festgestellt',
    unused: 'Nicht genutzt',
    missed: 'Versäumt',
    due: 'Fällig',
    not_required: 'Keine Kontrolle nötig',
  },
  count: {
    checked: '{{dayCount}} kontrolliert',
    defect: '{{dayCount}} mit Mangel',
    unused: '{{dayCount}} nicht genutzt',
    missed: '{{dayCount}} versäumt',
  },
  explanation: {
    unused: 'Gemeldet von {{name}}',
    missed: 'Das Gerüst war freigegeben, eine Kontrolle wurde nicht erfasst.',
    due: 'Kontrollieren Sie das Gerüst vor Arbeitsbeginn.',
    notReleased: 'Das Gerüst war nicht freigegeben, oder die Freigabe endete vorzeitig.',
    archived: 'Die Baustelle war archiviert.',
    noWorkingDay: 'Kein Arbeitstag auf dieser Baustelle.',
  },
};
