export const defects = {
  fixBy: 'Fix by {{date}}',
  wasDue: 'Overdue since {{date}}',
};
