import type { team as english } from '@/locales/en/team';

export const team: typeof english = {
  title: 'Team',
  members: 'Mitglieder',
  owner: 'Inhaber',
  ownName: '{{name}} (Sie)',
  offline: 'Einladungen und Änderungen am Team brauchen eine Verbindung.',
  readOnly: 'Inhaber und Bauleitung laden Personen ein und vergeben die Rollen.',
  role: {
    action: 'Rolle ändern',
    title: 'Rolle von {{name}}',
    done: 'Rolle geändert',
  },
  transfer: {
    action: 'Baustelle übergeben',
    title: 'An {{name}} übergeben?',
    message:
      'Nur der Inhaber kann die Baustelle archivieren oder übergeben. Sie können das also nicht selbst rückgängig machen. Sie bleiben mit Ihrer Rolle im Team.',
    done: 'Baustelle an {{name}} übergeben',
  },
  remove: {
    action: 'Aus dem Team entfernen',
    title: '{{name}} entfernen?',
    message:
      'Die Baustelle verschwindet vom Telefon dieser Person. Ihre Kontrollen und Prüfungen bleiben erhalten.',
    onlyInspector: 'Danach gibt es keine befähigte Person mehr, die Gerüste freigibt.',
    done: '{{name}} wurde entfernt',
  },
  leave: {
    action: 'Baustelle verlassen',
    title: '{{site}} verlassen?',
    message:
      'Die Baustelle verschwindet von Ihrem Telefon. Zurück kommen Sie nur mit einer neuen Einladung. Ihre Kontrollen und Prüfungen bleiben erhalten.',
    confirm: 'Verlassen',
    done: 'Sie haben die Baustelle verlassen',
  },
  invite: {
    title: 'Mitglied einladen',
    emailHint: 'Die Person braucht noch kein Konto.',
    submit: 'Einladung senden',
    sent: 'Einladung an {{email}} gesendet',
    joined: '{{email}} ist jetzt im Team',
  },
  invitations: {
    title: 'Offene Einladungen',
    empty: 'Keine offene Einladung',
    validUntil: 'gültig bis {{date}}',
    resend: 'Erneut senden',
    resendDescription: 'Ein neuer Code ersetzt den alten',
    revoke: 'Einladung zurückziehen',
    revokeDescription: 'Der Code wird ungültig',
    revoked: 'Einladung zurückgezogen',
  },
  join: {
    open: 'Einladungscode eingeben',
    title: 'Baustelle beitreten',
    subtitle: 'Geben Sie den Code aus der Einladung an {{email}} ein.',
    linkSubtitle: 'Sie treten als {{email}} bei. Das Team sieht Ihren Namen und Ihre Firma.',
    label: 'Einladungscode',
    hint: 'Er gilt einmal und 14 Tage lang.',
    submit: 'Beitreten',
    offline: 'Zum Beitreten brauchen Sie eine Verbindung.',
    done: 'Sie sind der Baustelle beigetreten',
  },
};
