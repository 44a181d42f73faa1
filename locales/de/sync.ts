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
