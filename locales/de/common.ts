import type { common as english } from '@/locales/en/common';

export const common: typeof english = {
  appName: 'Standfest',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  discard: 'Verwerfen',
  done: 'Fertig',
  ok: 'OK',
  remove: 'Entfernen',
  retry: 'Wiederholen',
  save: 'Speichern',
  share: 'Teilen',
  view: 'Ansehen',
  moreActions: 'Weitere Aktionen',
  loading: 'Wird geladen\u00a0…',
  optional: 'Optional',
  choose: 'Auswählen',
  chooseDate: 'Datum auswählen',
  notSpecified: 'Keine Angabe',
  clearSearch: 'Suche leeren',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  decrease: 'Verringern: {{label}}',
  increase: 'Erhöhen: {{label}}',
  progress: '{{value}} von {{total}}',
  today: 'Heute',
  yesterday: 'Gestern',
  tomorrow: 'Morgen',
  dayCount_one: '{{count}} Tag',
  dayCount_other: '{{count}} Tage',
  monthCount_one: '{{count}} Monat',
  monthCount_other: '{{count}} Monate',
  decimalSeparator: ',',
  errorTitle: 'Etwas ist schiefgelaufen',
  openSettings: 'Einstellungen öffnen',
  tabs: {
    sites: 'Baustellen',
    due: 'Fällig',
    settings: 'Einstellungen',
  },
  discardDialog: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  offline: {
    title: 'Sie sind offline',
    message: 'Alles ist auf diesem Telefon gespeichert und wird gesendet, sobald eine Verbindung besteht.',
  },
  permission: {
    camera: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Standfest braucht die Kamera, um Mängel zu fotografieren und Kennzeichnungen zu scannen. Erlauben Sie den Zugriff in den Systemeinstellungen.',
    },
    gallery: {
      title: 'Kein Zugriff auf Ihre Fotos',
      message:
        'Standfest braucht Ihre Fotos, um sie einem Mangel hinzuzufügen. Erlauben Sie den Zugriff in den Systemeinstellungen.',
    },
    location: {
      title: 'Kein Zugriff auf Ihren Standort',
      message:
        'Die Koordinaten bleiben leer. Um sie zu ergänzen, erlauben Sie den Zugriff in den Systemeinstellungen.',
    },
    notifications: {
      title: 'Erinnerungen sind aus',
      message:
        'Standfest kann Sie nicht an Fristen erinnern. Erlauben Sie Mitteilungen in den Systemeinstellungen.',
    },
  },
};
