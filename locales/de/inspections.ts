import type { inspections as english } from '@/locales/en/inspections';

export const inspections: typeof english = {
  questionsLeft_one: 'Noch {{count}} Frage',
  questionsLeft_other: 'Noch {{count}} Fragen',
  answerCounts: '{{yes}} ja · {{no}} nein · {{na}} entfällt',
  remarks: 'Bemerkungen',
  conditions: 'Auflagen',
  findingKept: 'Ihre Meldung bleibt gespeichert.',
  findingMissing: 'Der gemeldete Mangel ist nicht auf diesem Telefon.',
  discardWithFindings:
    'Ihre Antworten werden verworfen. Gemeldete Mängel und Sperrungen bleiben gespeichert.',
  unsent: 'Auf diesem Telefon gespeichert und noch nicht gesendet.',
  openOutbox: 'Erneut senden oder verwerfen',
  onlyNotApplicable: {
    title: 'Es wurde nichts geprüft',
    message: 'Alle Antworten lauten „Entfällt“. Beantworten Sie mindestens eine Frage mit Ja oder Nein.',
  },
  readOnly: {
    archived: 'Diese Baustelle ist archiviert',
    dismantled: 'Dieses Gerüst ist abgebaut',
    message: 'Der Verlauf bleibt lesbar, neue Einträge sind nicht möglich.',
  },
  notQualified: {
    title: 'Nur für befähigte Personen',
    message: 'Ihre Rolle auf dieser Baustelle erlaubt keine Prüfungen. Wenden Sie sich an die Bauleitung.',
  },
  missing: {
    title: 'Dieser Eintrag ist nicht auf Ihrem Telefon',
    message: 'Er wurde verworfen, oder Sie gehören nicht mehr zum Team der Baustelle.',
  },
  daily: {
    save: 'Kontrolle speichern',
    saved: 'Kontrolle gespeichert: {{label}}',
    savedUnusable: 'Kontrolle gespeichert. {{label}} darf nicht betreten werden.',
    unusable: 'Eine Sichtkontrolle gibt dieses Gerüst nicht frei.',
    draftExpired:
      'Die am {{date}} begonnene Kontrolle wurde nicht gespeichert. Bitte antworten Sie für heute neu.',
  },
  round: {
    title: 'Sichtkontrollen',
    position: 'Gerüst {{number}} von {{total}}',
    skip: 'Auslassen',
    markedUnused: 'Heute nicht genutzt: {{label}}',
    checkedCount: '{{value}} von {{total}} heute kontrolliert',
    checkSkipped: 'Ausgelassene kontrollieren',
    openDefects_one: '{{count}} offener Mangel',
    openDefects_other: '{{count}} offene Mängel',
    state: {
      checked: 'Kontrolliert',
      unused: 'Heute nicht genutzt',
      skipped: 'Ausgelassen',
    },
    outcome: {
      complete: 'Für heute alles erledigt',
      skipped_one: '{{count}} Gerüst ist noch nicht kontrolliert',
      skipped_other: '{{count}} Gerüste sind noch nicht kontrolliert',
      unusable_one: '{{count}} Gerüst darf nicht betreten werden',
      unusable_other: '{{count}} Gerüste dürfen nicht betreten werden',
    },
  },
  qualified: {
    yesToRest: 'Rest mit Ja',
    toResult: 'Weiter zum Ergebnis',
    result: 'Ergebnis',
    reason: 'Anlass der Prüfung',
    deadline: 'Nächste Prüfung bis',
    signature: 'Unterschrift: Vor- und Nachname',
    signatureHint: 'Eine unterschriebene Prüfung lässt sich nicht mehr ändern.',
    ticks: 'Haken Sie ab, was Sie mitgeprüft haben',
    previousRefusal: 'Bei der letzten Prüfung nicht freigegeben',
    oldDraft:
      'Sie haben diese Prüfung am {{date}} begonnen. Sie erhält das heutige Datum. Sehen Sie nach, ob alle Antworten noch stimmen.',
    savedReleased: 'Prüfung gespeichert. Das Gerüst ist freigegeben.',
    savedUnusable: 'Prüfung gespeichert. Das Gerüst darf nicht betreten werden.',
  },
  configurationChanged: {
    title: 'Die Gerüstdaten wurden geändert',
    message: 'Zu Beginn: {{inspected}}\nJetzt: {{current}}',
    accept: 'So habe ich es geprüft',
  },
  resultHint: {
    released: 'Das Gerüst darf benutzt werden',
    conditional: 'Alle Nutzer sehen Ihre Auflagen',
    not_released: 'Niemand darf das Gerüst betreten',
  },
  restriction: {
    open_red_defect: 'Ein roter Mangel ist offen. Eine Freigabe ist erst möglich, wenn er behoben ist.',
    block_raised:
      'Sie haben das Gerüst in dieser Prüfung gesperrt. Eine Freigabe braucht eine neue Prüfung nach der Instandsetzung.',
    configuration_changed: 'Eine Freigabe ist möglich, sobald Sie oben die geänderten Daten bestätigen.',
    no_answer: 'Sie haben mit „Nein“ geantwortet. Eine Freigabe ist deshalb nur mit Auflagen möglich.',
  },
  remarksPlaceholder: {
    released: 'Optional',
    conditional: 'Etwa: kein Material auf Lage 4',
    not_released: 'Was muss zuerst erledigt werden?',
  },
  sign: {
    undecided: 'Unterschreiben',
    released: 'Unterschreiben und freigeben',
    conditional: 'Unterschreiben und freigeben',
    not_released: 'Ohne Freigabe unterschreiben',
  },
  errors: {
    resultRequired: 'Wählen Sie ein Ergebnis.',
    conditionsRequired: 'Tragen Sie die Auflagen für die Nutzer ein.',
    refusalRequired: 'Geben Sie an, warum das Gerüst nicht freigegeben wird.',
    deadlineRange: 'Wählen Sie ein Datum zwischen heute und in 6 Monaten.',
    ticksRequired: 'Für eine Freigabe muss jeder Punkt abgehakt sein.',
  },
  detail: {
    title: 'Prüfung',
    recordedAt: 'Erfasst am {{time}}',
    voidRelease: 'Diese Freigabe gilt nicht',
    inspector: 'Durchgeführt von',
    configuration: 'Gerüst zu diesem Zeitpunkt',
    signature: 'Unterschrift',
    position: 'Standort',
  },
};
