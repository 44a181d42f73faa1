export const due = {
  period: { overdue: 'Overdue', today: 'Today', upcoming: 'Next 7 days' },
  startCheck: 'Daily check',
  task: {
    qualified_inspection: 'Inspection',
    before_use: 'Inspection before use',
    after_block: 'Blocked, needs inspection',
    red_defect: 'Red defect',
    yellow_defect: 'Yellow defect',
  },
  allDone: {
    title: 'All done',
    message: 'Nothing is overdue, and nothing is due in the next 7 days.',
  },
  missingSite: {
    title: 'Deadlines unknown',
    message:
      'A site is no longer on the server for you, so its deadlines are missing here. Open it under Sites.',
  },
  incomplete: {
    title: 'Deadlines not loaded yet',
    message: 'Your sites have not reached this phone in full.',
    notice: 'Some sites are still loading. Their deadlines are missing from this list.',
  },
};
