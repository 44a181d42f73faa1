import type { markup as english } from '@/locales/en/markup';

export const markup: typeof english = {
  title: 'Mangel markieren',
  subtitle: 'Das Originalfoto bleibt erhalten',
  surface: 'Zeichenfläche',
  undo: 'Rückgängig',
  save: 'Foto übernehmen',
  unavailable: 'Entfernen Sie es aus dem Mangel und nehmen Sie ein neues auf.',
  toolLabel: 'Werkzeug',
  tool: {
    pen: 'Stift',
    arrow: 'Pfeil',
    circle: 'Kreis',
  },
  colorLabel: 'Farbe',
  color: {
    red: 'Rot',
    yellow: 'Gelb',
    white: 'Weiß',
  },
};
