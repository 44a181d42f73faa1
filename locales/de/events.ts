import type { events as english } from '@/locales/en/events';

export const events: typeof english = {
  title: 'Ereignis melden',
  introduction: 'Die gewählten Gerüste werden sofort gesperrt, bis eine befähigte Person sie prüft.',
  incomplete: 'Diese Baustelle ist nicht vollständig geladen, in der Liste können Gerüste fehlen.',
  kind: 'Was ist passiert?',
  kindRequired: 'Wählen Sie, was passiert ist.',
  otherReason: 'Anderer Grund',
  kindHint: {
    storm: 'Starker Wind, viel Schnee oder Eis',
    accident: 'Absturz oder Anprall von Fahrzeug oder Last',
    modification: 'Teile wurden ergänzt, versetzt oder entfernt',
    extended_idle_period: 'Zum Beispiel nach der Winterpause',
    manual_block: 'Beschreiben Sie ihn in der Notiz',
  },
  note: 'Notiz',
  noteRequired: 'Geben Sie an, warum das Gerüst nicht betreten werden darf.',
  date: 'Datum des Ereignisses',
  scaffolds: 'Betroffene Gerüste',
  allScaffolds: 'Alle Gerüste',
  showMore: 'Weitere Gerüste anzeigen',
  scaffoldRequired: 'Wählen Sie mindestens ein Gerüst.',
  block_one: '{{count}} Gerüst sperren',
  block_other: '{{count}} Gerüste sperren',
  consequence_one: 'Es zeigt „Nicht betreten“, bis eine befähigte Person es prüft und freigibt.',
  consequence_other: 'Sie zeigen „Nicht betreten“, bis eine befähigte Person jedes prüft und freigibt.',
  confirm: {
    title_one: '{{count}} Gerüst sperren?',
    title_other: '{{count}} Gerüste sperren?',
    online: 'Das Team der Baustelle wird benachrichtigt.',
    offline: 'Sie sind offline, warnen Sie Ihre Kolonne daher direkt.',
    action: 'Jetzt sperren',
  },
  saved_one: '{{count}} Gerüst gesperrt',
  saved_other: '{{count}} Gerüste gesperrt',
  empty: {
    title: 'Kein Gerüst zu sperren',
    message: 'Ein Ereignis sperrt stehende Gerüste, und auf dieser Baustelle steht keines.',
  },
  unused: {
    description_one: 'Ersetzt {{count}} Sichtkontrolle',
    description_other: 'Ersetzt {{count}} Sichtkontrollen',
    title: 'Heute nicht genutzt?',
    message_one:
      'Das wird in Ihrem Namen statt der heutigen Sichtkontrolle für {{count}} Gerüst vermerkt. Wer es doch betritt, muss es vorher kontrollieren.',
    message_other:
      'Das wird in Ihrem Namen statt der heutigen Sichtkontrollen für {{count}} Gerüste vermerkt. Wer doch eines betritt, muss es vorher kontrollieren.',
    confirm: 'Vermerken',
    saved: 'Als heute nicht genutzt vermerkt',
  },
};
