import type { settings as english } from '@/locales/en/settings';

export const settings: typeof english = {
  version: 'Standfest {{version}}',
  sections: { app: 'App', account: 'Konto', privacy: 'Ihre Daten' },
  profile: {
    title: 'Profil',
    open: 'Profil bearbeiten: {{name}}',
    note: 'Diese Rolle gilt für Baustellen, die Sie künftig anlegen. Ihre Rolle auf einer bestehenden Baustelle wird in deren Team festgelegt. Gespeicherte Einträge behalten den damaligen Namen.',
    saved: 'Profil gespeichert',
  },
  reminders: {
    title: 'Erinnerungen um 07:00 Uhr',
    weekly: 'Wochenübersicht',
    weeklyDetail: 'Jeden Montag',
    beforeExpiry: 'Vor Ablauf einer Freigabe',
    leadDays: 'Tage vorher',
    dueDay: 'Am Fälligkeitstag',
    overdue: 'Solange überfällig',
    overdueDetail: 'Täglich, bis zu 14 Tage lang',
  },
  mail: {
    title: 'E-Mail',
    block: 'Bei einer Sperrung',
    blockDetail: 'Durch andere auf Ihren Baustellen',
    unverifiedDetail: 'Erst wenn Ihre Adresse bestätigt ist',
  },
  verifyEmail: {
    warningTitle: 'Sie erhalten keine E-Mail bei Sperrungen',
    warningText:
      'Bestätigen Sie {{email}}, damit Sie erfahren, wenn jemand ein Gerüst sperrt. Ihr Passwort bleibt.',
    open: 'Adresse bestätigen',
    title: 'Adresse bestätigen',
    label: 'Code aus der E-Mail',
    submit: 'Bestätigen',
    done: 'Adresse bestätigt',
  },
  location: {
    title: 'Standort erlauben',
    detail: 'Belegt, wo kontrolliert wurde',
    allowed: 'Ihre Kontrollen werden mit Standort gespeichert.',
    unavailable:
      'Der Zugriff ist erlaubt, aber es wurde kein Standort gefunden. Prüfen Sie, ob die Ortung eingeschaltet ist.',
  },
  language: { title: 'Sprache', device: 'Wie das Telefon' },
  password: {
    change: 'Passwort ändern',
    set: 'Passwort festlegen',
    current: 'Aktuelles Passwort',
    currentHint: 'Vergessen? Bis zu einer Stunde nach einer Anmeldung per Link darf das Feld leer bleiben.',
    note: 'Ein neues Passwort meldet Sie auf Ihren anderen Telefonen ab.',
    offline: 'Zum Ändern des Passworts brauchen Sie eine Verbindung.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message: 'Alles ist gesendet. Bis zur nächsten Anmeldung erinnert Sie dieses Telefon an keine Frist.',
    unsentMessage_one:
      'Ihr Team sieht ihn noch nicht. Er wartet auf diesem Telefon, bis sich {{email}} hier wieder anmeldet.',
    unsentMessage_other:
      'Ihr Team sieht sie noch nicht. Sie warten auf diesem Telefon, bis sich {{email}} hier wieder anmeldet.',
    confirmUnsent: 'Trotzdem abmelden',
    done: 'Sie sind abgemeldet',
  },
  template: {
    title: 'Fragen der Sichtkontrolle',
    chooseSite: 'Baustelle wählen',
    chooseSiteMessage: 'Jede Baustelle kann eigene Fragen stellen.',
    noSites: 'Keine aktive Baustelle',
    noSitesMessage:
      'Jede Baustelle hat eigene Fragen. Legen Sie eine an und passen Sie die Fragen dann hier an.',
    createSite: 'Baustelle anlegen',
    defaultCount: '{{count}} Standardfragen',
    customCount: '{{count}} angepasste Fragen',
    viewOnly: 'nur lesen',
    questionCount: '{{count}} Fragen',
    range: '{{min}} bis {{max}} sind möglich',
    note: 'Tippen Sie auf eine Frage, um sie zu ändern oder zu entfernen. Gespeicherte Kontrollen behalten ihre Fragen.',
    denied:
      'Nur Inhaber, Bauleitung und befähigte Personen können die Fragen einer aktiven Baustelle ändern.',
    add: 'Neue Frage',
    edit: 'Frage bearbeiten',
    remove: 'Frage entfernen',
    question: 'Frage',
    questionHint: 'Formulieren Sie so, dass „Ja“ sicher bedeutet. Alle sehen genau Ihren Wortlaut.',
    duplicate: 'Diese Frage steht schon auf der Liste.',
    minimumReached: 'Eine Kontrolle braucht mindestens {{count}} Fragen.',
    editQuestion: 'Frage {{number}} bearbeiten: {{text}}',
    moveUp: 'Frage {{number}} nach oben',
    moveDown: 'Frage {{number}} nach unten',
    reset: 'Auf Standard zurücksetzen',
    resetTitle: 'Standardfragen verwenden?',
    resetMessage: 'Eigene Fragen, Formulierungen und die Reihenfolge werden beim Speichern ersetzt.',
    resetConfirm: 'Zurücksetzen',
    saved: 'Fragen gespeichert',
  },
  storedData: {
    title: 'Was Standfest speichert',
    what: 'Was gespeichert wird',
    where: 'Wo und für wen',
    account: {
      title: 'Ihr Konto',
      text: 'Name, Firma, Rolle, E-Mail-Adresse, Sprache und Einstellungen. Ihr Passwort nur als Hashwert.',
    },
    records: {
      title: 'Ihre Einträge',
      text: 'Kontrollen, Prüfungen, Mängel und Ereignisse, mit Zeitpunkt und Ihrem Namen.',
    },
    photos: {
      title: 'Fotos',
      text: 'Nur die, die Sie an einen Mangel anhängen. Verborgene Kameradaten wie der Aufnahmeort werden entfernt.',
    },
    location: {
      title: 'Standort',
      text: 'Mit Ihrer Erlaubnis der Ort einer Baustelle oder Kontrolle. Nie im Hintergrund.',
    },
    phone: {
      title: 'Auf diesem Telefon',
      text: 'Eine Kopie Ihrer Baustellen, damit Sie offline arbeiten können. Sie bleibt nach dem Abmelden erhalten, bis Ihr Konto gelöscht ist oder Sie die App deinstallieren.',
    },
    server: {
      title: 'Auf dem Server',
      text: 'Ihr Konto sowie die Einträge und Fotos Ihrer Baustellen. Die Übertragung ist verschlüsselt.',
    },
    team: {
      title: 'Ihre Teams',
      text: 'Nur die Mitglieder einer Baustelle sehen deren Einträge, Ihren Namen und Ihre Firma. Sie können ein PDF davon exportieren.',
    },
    tracking: {
      title: 'Kein Tracking',
      text: 'Die App enthält keine Werbung und keinen Analysedienst.',
    },
  },
  deletion: {
    action: 'Datenlöschung beantragen',
    title: 'Ihre Daten löschen?',
    offline: 'Für den Antrag brauchen Sie eine Verbindung.',
    delay: {
      title: 'In 14 Tagen',
      text: 'Bis dahin funktioniert Ihr Konto wie gewohnt, und Sie können den Antrag zurückziehen.',
    },
    removed: {
      title: 'Das wird gelöscht',
      text: 'Ihr Profil, Ihre Anmeldungen und Mitgliedschaften, Ihre Fotos (auch auf den Telefonen Ihres Teams) und die Standorte Ihrer Einträge. Die Kopie auf diesem Telefon folgt, sobald Sie die App danach online öffnen.',
    },
    kept: {
      title: 'Das bleibt',
      text: 'Ihre Kontrollen, Prüfungen, Mängel und Ereignisse bleiben bei der Baustelle, Ihr Name nur als Text.',
    },
    sites: {
      title: 'Ihre Baustellen',
      text: 'Sie gehen an die dienstälteste Bauleitung, sonst an das dienstälteste Mitglied. Ohne weitere Mitglieder werden sie gelöscht: Exportieren Sie vorher das PDF. Betroffene Inhaber erhalten eine E-Mail.',
    },
    confirm: 'Antrag bestätigen',
    done: 'Datenlöschung beantragt',
    open: {
      title: 'Ihre Daten werden am {{date}} gelöscht',
      text: 'Sie haben das am {{date}} beantragt. Bis zur Löschung können Sie den Antrag zurückziehen.',
      unverified:
        'Solange Sie Ihre Adresse oben nicht bestätigt haben, hebt eine Anmeldung per Link diesen Antrag auf.',
    },
    withdraw: 'Antrag zurückziehen',
    withdrawn: 'Antrag zurückgezogen. Ihre Daten bleiben erhalten.',
  },
};
