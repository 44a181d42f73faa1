import type { auth as english } from '@/locales/en/auth';

export const auth: typeof english = {
  tagline: 'Jedes Gerüst geprüft.\nJede Kontrolle belegt.',
  qualificationNote: 'Standfest überprüft keine Befähigung. Das ist Aufgabe des Arbeitgebers.',
  fields: {
    email: 'E-Mail-Adresse',
    emailPlaceholder: 'name@beispiel.de',
    password: 'Passwort',
    passwordPlaceholder: 'Ihr Passwort',
    passwordHint: 'Mindestens 10 Zeichen.',
    newPassword: 'Neues Passwort',
    name: 'Vor- und Nachname',
    nameHint: 'Er steht auf Ihren Kontrollen und Prüfungen.',
    company: 'Firma',
    role: 'Rolle',
  },
  roleDescription: {
    foreman: 'Macht die Sichtkontrolle und meldet Mängel',
    site_manager: 'Verwaltet Baustelle und Team',
    qualified_person: 'Prüft Gerüste und gibt sie frei',
  },
  validation: {
    emailRequired: 'Geben Sie die E-Mail-Adresse ein.',
    emailInvalid: 'Geben Sie eine Adresse wie name@beispiel.de ein.',
    passwordRequired: 'Geben Sie Ihr Passwort ein.',
    passwordTooShort: 'Verwenden Sie mindestens 10 Zeichen.',
    passwordTooLong: 'Verwenden Sie höchstens 72 Zeichen. Umlaute zählen doppelt, manche Symbole mehr.',
    roleRequired: 'Wählen Sie eine Rolle.',
    codeInvalid: 'Der Code hat 12 Buchstaben und Ziffern.',
  },
  signIn: {
    submit: 'Anmelden',
    sendLink: 'Anmeldelink per E-Mail',
    forgotPassword: 'Passwort vergessen?',
    noAccount: 'Neu hier?',
  },
  expired: {
    title: 'Bitte melden Sie sich erneut an',
    message:
      'Ihre Sitzung ist beendet. Nicht gesendete Einträge warten auf diesem Telefon, bis sich dasselbe Konto anmeldet.',
  },
  deletionCancelled: {
    title: 'Löschantrag aufgehoben',
    message:
      'Er wurde gestellt, bevor Ihre Adresse bestätigt war, und stammt vielleicht nicht von Ihnen. Sollen Ihre Daten gelöscht werden, beantragen Sie es in den Einstellungen erneut.',
  },
  deletedAccount: {
    title: 'Konto gelöscht',
    removed: 'Die Einträge, Fotos und Erinnerungen von {{email}} wurden von diesem Telefon entfernt.',
    unsent_one:
      'Die Daten von {{email}} sind noch auf diesem Telefon, weil 1 Eintrag nie gesendet wurde. Ihr Team sieht ihn nicht: Geben Sie ihn vorher weiter.',
    unsent_other:
      'Die Daten von {{email}} sind noch auf diesem Telefon, weil {{count}} Einträge nie gesendet wurden. Ihr Team sieht sie nicht: Geben Sie sie vorher weiter.',
    draft:
      'Die Daten von {{email}} sind noch auf diesem Telefon, weil sie ein angefangenes Formular enthalten.',
    share: 'Als Text teilen',
    discard: 'Vom Telefon entfernen',
    discardTitle: 'Nicht Gesendetes verwerfen?',
    discardMessage:
      'Nicht gesendete Einträge, Fotos und angefangene Formulare gibt es nur auf diesem Telefon. Sie lassen sich nicht wiederherstellen. Ist eine Sperrung dabei, warnen Sie vorher Ihr Team.',
    discarded: 'Daten entfernt',
  },
  pendingLink: {
    invitation:
      'Um der Baustelle beizutreten, melden Sie sich mit der eingeladenen Adresse an oder erstellen Sie damit ein Konto.',
    scaffold:
      'Melden Sie sich an, um dieses Gerüst zu sehen. Betreten Sie es nicht, solange Sie den Status nicht kennen.',
    due: 'Melden Sie sich an, um zu sehen, was fällig ist.',
  },
  register: {
    title: 'Ihr neues Konto',
    subtitle: 'Ein Konto für alle Ihre Baustellen.',
    submit: 'Konto erstellen',
    hasAccount: 'Schon registriert?',
  },
  code: {
    title: 'Sie haben Post',
    subtitle:
      'Wir haben einen Link an {{email}} gesendet. Öffnen Sie ihn auf diesem Telefon oder geben Sie den Code aus der E-Mail ein.',
    linkTitle: 'Mit Link anmelden',
    linkSubtitle: 'Der Code aus Ihrem Link ist unten eingetragen.',
    resetNote: 'Direkt nach der Anmeldung können Sie ein neues Passwort wählen.',
    label: 'Anmeldecode',
    hint: 'Er gilt einmal und 15 Minuten lang. Keine E-Mail? Sehen Sie im Spam-Ordner nach.',
    resend: 'Erneut senden',
    resent: 'Ein neuer Link ist unterwegs',
    requestNew: 'Neuen Link anfordern',
  },
  profileSetup: {
    title: 'Willkommen bei Standfest',
  },
  password: {
    title: 'Passwort wählen',
    missingSubtitle:
      'Sie sind angemeldet. Mit einem Passwort brauchen Sie künftig keinen Link. Falls Sie schon eines hatten, gilt es nicht mehr.',
    resetSubtitle: 'Sie sind angemeldet. Ein neues Passwort meldet Sie auf Ihren anderen Telefonen ab.',
    submit: 'Passwort speichern',
    skip: 'Jetzt nicht',
    saved: 'Passwort gespeichert',
  },
};
