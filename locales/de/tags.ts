import type { tags as english } from '@/locales/en/tags';

export const tags: typeof english = {
  print: {
    title: 'Kennzeichnung',
    tagCount_one: '{{count}} Kennzeichnung',
    tagCount_other: '{{count}} Kennzeichnungen',
    noEntryCount_one: '{{count}} Sperrschild',
    noEntryCount_other: '{{count}} Sperrschilder',
    share: 'Drucken oder teilen',
    emptyTitle: 'Kein stehendes Gerüst',
    emptyMessage:
      'Jedes aufgebaute Gerüst erhält eine Kennzeichnung für seinen Zugang. Legen Sie auf der Baustelle eines an.',
  },
  scan: {
    title: 'QR-Code scannen',
    hint: 'Kamera auf den QR-Code richten',
    offlineHint: 'Der Code auf der Kennzeichnung öffnet das Gerüst, auch offline.',
    foreignTitle: 'Das ist kein Standfest-Code',
    foreignMessage:
      'Scannen Sie den QR-Code auf der Kennzeichnung, oder wählen Sie das Gerüst auf seiner Baustelle.',
    deniedTitle: 'Zum Scannen wird die Kamera benötigt',
    deniedMessage: 'Sie können das Gerüst auch über seine Baustelle öffnen.',
  },
  sheet: {
    release: 'Gerüstkennzeichnung und Freigabe',
    conditionalRelease: 'Gerüstkennzeichnung und Freigabe mit Auflagen',
    maxLoad: 'Höchste gleichmäßig verteilte Last',
    inspectedOn: 'Geprüft am',
    phone: 'Tel. {{phone}}',
    noLimits: 'Es sind keine Auflagen oder Nutzungsbeschränkungen erfasst.',
    seeAnnex: 'Es gelten Auflagen oder Beschränkungen. Lesen Sie vor dem Betreten das Beiblatt.',
    annexTitle: 'Beiblatt zur Kennzeichnung: zusammen aushängen',
    warningsTitle: 'Regeln für alle auf diesem Gerüst',
    warnings: {
      check: 'Gerüst vor Arbeitsbeginn auf sichtbare Mängel kontrollieren.',
      changes: 'Nur der Gerüstersteller darf umbauen. Keine Anker, Beläge oder Geländer entfernen.',
      access: 'Treppen und Leitern benutzen. Nicht außen klettern.',
      hatches: 'Klappen geschlossen und den Durchgang frei halten.',
      load: 'Höchstlast einhalten. Nichts auf Fanglagen oder Schutzdächern lagern.',
      throwing: 'Nicht auf Beläge springen und nichts abwerfen.',
      weather: 'Bei starkem Wind, Eis oder Schnee nicht betreten. Nach Sturm die neue Prüfung abwarten.',
      defects: 'Bei Mängeln Gerüst verlassen, andere warnen, Mangel melden.',
    },
    qrCode: 'QR-Code des Gerüsts',
    scan: 'Mit Standfest scannen und den aktuellen Status sehen',
    footnote: 'Gedruckt am {{time}}. An jedem Zugang aushängen und ersetzen, wenn sich der Status ändert.',
  },
  noEntry: {
    title: 'Zutritt verboten',
    subtitle: 'Gerüst nicht betreten',
    instruction:
      'Niemand darf dieses Gerüst benutzen, bis eine befähigte Person es geprüft und freigegeben hat.',
  },
};
