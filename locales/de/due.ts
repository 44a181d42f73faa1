import type { due as english } from '@/locales/en/due';

export const due: typeof english = {
  period: { overdue: 'Überfällig', today: 'Heute', upcoming: 'Nächste 7 Tage' },
  startCheck: 'Kontrolle',
  task: {
    qualified_inspection: 'Prüfung',
    before_use: 'Prüfung vor Nutzung',
    after_block: 'Gesperrt, Prüfung nötig',
    red_defect: 'Roter Mangel',
    yellow_defect: 'Gelber Mangel',
  },
  allDone: {
    title: 'Alles erledigt',
    message: 'Nichts ist überfällig, und in den nächsten 7 Tagen wird nichts fällig.',
  },
  missingSite: {
    title: 'Fristen unbekannt',
    message:
      'Eine Baustelle ist für Sie nicht mehr auf dem Server. Deshalb fehlen hier Fristen. Mehr dazu unter „Baustellen“.',
  },
  incomplete: {
    title: 'Fristen noch nicht geladen',
    message: 'Ihre Baustellen sind noch nicht vollständig auf diesem Telefon.',
    notice: 'Einige Baustellen werden noch geladen. Ihre Fristen fehlen in dieser Liste.',
  },
};
