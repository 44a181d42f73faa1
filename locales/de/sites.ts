import type { sites as english } from '@/locales/en/sites';

export const sites: typeof english = {
  create: 'Neue Baustelle',
  edit: 'Baustelle bearbeiten',
  scanTag: 'Kennzeichnung scannen',
  siteCount_one: '{{count}} Baustelle',
  siteCount_other: '{{count}} Baustellen',
  scaffoldCount_one: '{{count}} Gerüst',
  scaffoldCount_other: '{{count}} Gerüste',
  dueCount: '{{dueCount}} fällig',
  light: 'Ampel: {{light}}',
  archivedSection: 'Archiviert',
  summary: {
    loading: 'Einträge werden geladen\u00a0…',
    archived: 'Archiviert, nicht überwacht',
    empty: 'Noch keine Gerüste',
    dismantled: 'Alle Gerüste abgebaut',
    blocked_one: '{{affectedCount}} Gerüst gesperrt',
    blocked_other: '{{affectedCount}} von {{count}} Gerüsten gesperrt',
    notReleased_one: '{{affectedCount}} Gerüst nicht freigegeben',
    notReleased_other: '{{affectedCount}} von {{count}} Gerüsten nicht freigegeben',
    overdue_one: 'Prüfung seit {{count}} Tag überfällig',
    overdue_other: 'Prüfung seit {{count}} Tagen überfällig',
    yellowDefects_one: '{{count}} Mangel bald beheben',
    yellowDefects_other: '{{count}} Mängel bald beheben',
    released_one: '{{count}} Gerüst freigegeben',
    released_other: 'Alle {{count}} Gerüste freigegeben',
  },
  search: {
    label: 'Baustelle oder Gerüst',
    showAll: 'Alle anzeigen',
    emptyTitle: 'Nichts gefunden',
    emptyMessage: 'Versuchen Sie einen Teil des Namens, der Adresse oder des Gerüsterstellers.',
  },
  empty: {
    title: 'Noch keine Baustellen',
    message: 'Legen Sie Ihre erste Baustelle an oder treten Sie mit Ihrer Einladung einer bei.',
  },
  download: {
    loading: 'Ihre Baustellen werden geladen\u00a0…',
    progress: 'Einträge werden geladen: {{percent}} %',
    onlyLocal:
      'Diese Baustellen wurden auf diesem Telefon angelegt. Weitere erscheinen, sobald der Server erreichbar ist.',
    failedTitle: 'Baustellen noch nicht geladen',
    failedMessage:
      'Sie erscheinen, sobald der Server erreichbar ist. Sie können auf diesem Telefon schon eine Baustelle anlegen.',
  },
  detail: {
    scaffolds: 'Gerüste',
    search: 'Gerüste suchen',
    exportPdf: 'PDF erstellen',
    team: 'Team',
    printTags: 'Alle Kennzeichnungen drucken',
    startChecks: 'Sichtkontrollen starten ({{dueCount}})',
    emptyMessage: 'Erfassen Sie jedes Gerüst dieser Baustelle, damit es geprüft und freigegeben werden kann.',
    loading:
      'Diese Baustelle ist noch nicht vollständig geladen. Betreten Sie ein Gerüst erst, wenn sein Status angezeigt wird.',
    archivedTitle: 'Diese Baustelle ist archiviert',
    archivedMessage:
      'Die Einträge bleiben lesbar und exportierbar. Die Gerüste werden nicht überwacht und dürfen nicht betreten werden. Wem die Baustelle gehört, kann sie wiederherstellen.',
  },
  missing: {
    title: 'Für Sie nicht mehr auf dem Server',
    message:
      'Der Server wurde aus einer Sicherung wiederhergestellt. Bitten Sie die Person, der die Baustelle gehört, Standfest zu öffnen und Sie erneut einzuladen. Bis dahin wird kein Status angezeigt: Betreten Sie diese Gerüste nicht.',
    remove: 'Von diesem Telefon entfernen',
    removeTitle: '„{{site}}“ von diesem Telefon entfernen?',
    removeMessage:
      'Manche Einträge gibt es vielleicht nur noch auf diesem Telefon. Ihre nicht gesendeten Einträge bleiben erhalten. Die Baustelle kommt zurück, wenn Sie erneut eingeladen werden.',
    removeConfirm: 'Entfernen',
    removed: 'Baustelle von diesem Telefon entfernt',
  },
  archive: {
    action: 'Baustelle archivieren',
    title: 'Baustelle archivieren?',
    message:
      'Das ganze Team kann sie dann nur noch lesen. Erinnerungen enden, und stehende Gerüste zeigen „Nicht betreten“. Sie können sie jederzeit wiederherstellen.',
    confirm: 'Archivieren',
    saved: 'Baustelle archiviert',
  },
  restore: {
    action: 'Baustelle wiederherstellen',
    title: 'Baustelle wiederherstellen?',
    message: 'Die Gerüste werden wieder überwacht, mit ihren Fristen und Erinnerungen.',
    confirm: 'Wiederherstellen',
    saved: 'Baustelle wiederhergestellt',
  },
  editor: {
    newTitle: 'Neue Baustelle',
    name: 'Name',
    address: 'Adresse',
    addressPlaceholder: 'Straße, Nummer, Ort',
    coordinates: 'Koordinaten',
    useLocation: 'Aktuellen Standort verwenden',
    removeCoordinates: 'Koordinaten entfernen',
    locationUnavailable:
      'Kein Standort gefunden. Schalten Sie die Ortung ein und versuchen Sie es im Freien erneut, oder speichern Sie ohne Koordinaten.',
    weekdays: 'Arbeitstage',
    weekdaysHint: 'An diesen Tagen sind Sichtkontrollen fällig, außer an Feiertagen.',
    weekdayRequired: 'Wählen Sie mindestens einen Arbeitstag.',
    federalState: 'Bundesland',
    federalStateHint: 'Ergänzt die bundesweiten Feiertage um die des Landes.',
    save: 'Baustelle speichern',
    saved: 'Baustelle gespeichert',
    limitTitle: 'Keine weitere Baustelle möglich',
  },
};
