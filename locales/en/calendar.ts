export const calendar = {
  title: 'Check calendar',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  today: {
    due: 'Due today',
    checked: 'Checked today',
    unused: 'Not in use today',
    not_due: 'Not due today',
  },
  state: {
    checked: 'Checked',
    defect: 'Defect found',
    unused: 'Not in use',
    missed: 'Missed',
    due: 'Due',
    not_required: 'No check required',
  },
  count: {
    checked: '{{dayCount}} checked',
    defect: '{{dayCount}} with a defect',
    unused: '{{dayCount}} not in use',
    missed: '{{dayCount}} missed',
  },
  explanation: {
    unused: 'Reported by {{name}}',
    missed: 'The scaffold was released, and no check was recorded.',
    due: 'Check the scaffold before work starts.',
    notReleased: 'The scaffold was not released, or its release ended early.',
    archived: 'The site was archived.',
    noWorkingDay: 'Not a working day on this site.',
  },
};
