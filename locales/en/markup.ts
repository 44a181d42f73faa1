export const markup = {
  title: 'Mark the defect',
  subtitle: 'The original photo is kept',
  surface: 'Drawing area',
  undo: 'Undo',
  save: 'Use photo',
  unavailable: 'Remove it from the defect and take a new one.',
  toolLabel: 'Tool',
  tool: {
    pen: 'Pen',
    arrow: 'Arrow',
    circle: 'Circle',
  },
  colorLabel: 'Colour',
  color: {
    red: 'Red',
    yellow: 'Yellow',
    white: 'White',
  },
};
