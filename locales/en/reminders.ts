export const reminders = {
  request: {
    title: 'Never miss a deadline',
    message: 'Get a reminder at 07:00 before a release expires or a defect is due.',
    action: 'Turn on reminders',
  },
  weeklyTitle_one: '{{count}} deadline this week',
  weeklyTitle_other: '{{count}} deadlines this week',
  combinedTitle: '{{deadlineCount}} deadlines need attention',
  more: 'and {{omittedCount}} more',
  inspection: {
    leadTitle_one: 'Inspection due tomorrow',
    leadTitle_other: 'Inspection due in {{count}} days',
    todayTitle: 'Inspection due today',
    overdueTitle: 'Inspection overdue',
    line: '{{scaffold}} ({{site}}): inspect by {{date}}',
    overdueLine: '{{scaffold}} ({{site}}): do not use, inspection was due on {{date}}',
  },
  defect: {
    leadTitle_one: 'Defect due tomorrow',
    leadTitle_other: 'Defect due in {{count}} days',
    todayTitle: 'Defect due today',
    overdueTitle: 'Defect overdue',
    line: '{{scaffold}} ({{site}}): fix the defect by {{date}}',
    overdueLine: '{{scaffold}} ({{site}}): the defect was due on {{date}}',
  },
  blockTitle_one: 'Scaffold blocked: do not use',
  blockTitle_other: '{{count}} scaffolds blocked: do not use',
};
