export const sync = {
  alreadySignedIn: 'You are signed in already. Sign out first to use this link.',
  badge: {
    synced: 'Everything is sent',
    offline: 'No connection to the server',
    pending_one: '{{count}} item not sent yet',
    pending_other: '{{count}} items not sent yet',
    failed_one: '{{count}} item not accepted',
    failed_other: '{{count}} items not sent, some not accepted',
  },
  title: 'Not sent yet',
  idleTitle: 'Sync',
  lastSynced: 'Last synced: {{time}}',
  neverSynced: 'Not synced yet',
  failedSection: 'Not accepted',
  waitingSection: 'Waiting',
  sendNow: 'Sync now',
  empty: {
    title: 'Everything is sent',
    message: 'All that you saved on this phone has reached the server.',
  },
  syncFailed: 'The last sync did not finish',
  action: {
    edit_profile: 'Profile and settings',
    create_site: 'New site',
    edit_site: 'Site changed',
    create_scaffold: 'New scaffold',
    edit_scaffold: 'Scaffold changed',
    dismantle_scaffold: 'Dismantling',
    create_defect: 'Defect',
    close_defect: 'Defect closed',
    upload_photo: 'Photo',
  },
  defectCount_one: '{{count}} defect',
  defectCount_other: '{{count}} defects',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  scaffoldCount_one: '{{count}} scaffold',
  scaffoldCount_other: '{{count}} scaffolds',
  reason: {
    notQualified: 'You are no longer a qualified person on {{site}}. Ask the site manager, then retry.',
    notMember:
      'You are no longer on the team of {{site}}. Ask the site manager for an invitation, then retry.',
  },
  sharePhoto: 'Share photo {{number}}',
  discardDialog: {
    title: 'Discard this record?',
    message: 'It never reached the server, so it is then gone for good. To keep a copy, share it first.',
    blockMessage:
      'It never reached the server, so it is then gone for good, and the scaffold may show as released again. Tell the site manager first.',
  },
  discarded: 'Record discarded',
  field: {
    savedAt: 'Saved',
    result: 'Result',
    nextDeadline: 'Next inspection by',
    remarks: 'Remarks',
    signature: 'Signature',
    dueOn: 'Fix by',
    date: 'Date',
  },
  failedNotice: {
    title_one: '{{count}} record was not accepted',
    title_other: '{{count}} records were not accepted',
    message: 'Your team cannot see what the server has not accepted.',
  },
  clockNotice: {
    title: 'This phone’s clock is wrong',
    message:
      'The server corrects the times of your records. Turn on automatic date and time in the system settings.',
  },
  photo: {
    label: 'Photo',
    unavailable: 'Photo unavailable',
  },
  unavailable: {
    title: 'You are not on this site’s team',
    message: 'Ask the site manager for an invitation. Until you can see its status, do not use the scaffold.',
    offlineMessage:
      'This site is not on your phone. Go online to load it, or ask the site manager for an invitation. Until then, do not use the scaffold.',
    enterCode: 'Enter invitation code',
  },
};
