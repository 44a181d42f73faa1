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
