import type { sync as english } from '@/locales/en/sync';

export const sync: typeof english = {
  alreadySignedIn: 'Sie sind bereits angemeldet. Melden Sie sich ab, um diesen Link zu nutzen.',
  badge: {
    synced: 'Alles ist gesendet',
    offline: 'Keine Verbindung zum Server',
    pending_one: '{{count}} Eintrag noch nicht gesendet',
    pending_other: '{{count}} Einträge noch nicht gesendet',
    failed_one: '{{count}} Eintrag nicht angenommen',
    failed_other: '{{count}} Einträge nicht gesendet, teils nicht angenommen',
  },
  title: 'Noch nicht gesendet',
  idleTitle: 'Abgleich',
  lastSynced: 'Letzter Abgleich: {{time}}',
  neverSynced: 'Noch kein Abgleich',
  failedSection: 'Nicht angenommen',
  waitingSection: 'Wartet',
  sendNow: 'Jetzt abgleichen',
  empty: {
    title: 'Alles ist gesendet',
    message: 'Alles, was Sie auf diesem Telefon gespeichert haben, ist auf dem Server angekommen.',
  },
  syncFailed: 'Der letzte Abgleich wurde nicht beendet',
  action: {
    edit_profile: 'Profil und Einstellungen',
    create_site: 'Neue Baustelle',
    edit_site: 'Baustelle geändert',
    create_scaffold: 'Neues Gerüst',
    edit_scaffold: 'Gerüst geändert',
    dismantle_scaffold: 'Abbau',
    create_defect: 'Mangel',
    close_defect: 'Mangel behoben',
    upload_photo: 'Foto',
  },
  defectCount_one: '{{count}} Mangel',
  defectCount_other: '{{count}} Mängel',
  photoCount_one: '{{count}} Foto',
  photoCount_other: '{{count}} Fotos',
  scaffoldCount_one: '{{count}} Gerüst',
  scaffoldCount_other: '{{count}} Gerüste',
  reason: {
    notQualified:
      'Sie sind auf {{site}} nicht mehr als befähigte Person eingetragen. Fragen Sie die Bauleitung und versuchen Sie es erneut.',
    notMember:
      'Sie gehören nicht mehr zum Team von {{site}}. Bitten Sie die Bauleitung um eine Einladung und versuchen Sie es erneut.',
  },
  sharePhoto: 'Foto {{number}} teilen',
  discardDialog: {
    title: 'Diesen Eintrag verwerfen?',
    message:
      'Er ist nie auf dem Server angekommen und geht endgültig verloren. Teilen Sie ihn vorher, um eine Kopie zu behalten.',
    blockMessage:
      'Er ist nie auf dem Server angekommen und geht endgültig verloren. Das Gerüst kann dann wieder als freigegeben erscheinen. Informieren Sie vorher die Bauleitung.',
  },
  discarded: 'Eintrag verworfen',
  field: {
    savedAt: 'Gespeichert',
    result: 'Ergebnis',
    nextDeadline: 'Nächste Prüfung bis',
    remarks: 'Bemerkungen',
    signature: 'Unterschrift',
    dueOn: 'Beheben bis',
    date: 'Datum',
  },
  failedNotice: {
    title_one: '{{count}} Eintrag wurde nicht angenommen',
    title_other: '{{count}} Einträge wurden nicht angenommen',
    message: 'Was der Server nicht angenommen hat, sieht Ihr Team nicht.',
  },
  clockNotice: {
    title: 'Die Uhr dieses Telefons geht falsch',
    message:
      'Der Server korrigiert die Zeiten Ihrer Einträge. Stellen Sie Datum und Uhrzeit in den Systemeinstellungen auf automatisch.',
  },
  photo: {
    label: 'Foto',
    unavailable: 'Foto nicht verfügbar',
  },
  unavailable: {
    title: 'Sie gehören nicht zum Team dieser Baustelle',
    message:
      'Bitten Sie die Bauleitung um eine Einladung. Betreten Sie das Gerüst nicht, solange Sie seinen Status nicht sehen.',
    offlineMessage:
      'Diese Baustelle ist nicht auf Ihrem Telefon. Gehen Sie online, um sie zu laden, oder bitten Sie die Bauleitung um eine Einladung. Betreten Sie das Gerüst bis dahin nicht.',
    enterCode: 'Einladungscode eingeben',
  },
};
