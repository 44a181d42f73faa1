export const auth = {
  tagline: 'Every scaffold checked.\nEvery check on record.',
  qualificationNote: 'Standfest does not verify anyone’s qualification. That is the employer’s duty.',
  fields: {
    email: 'E-mail address',
    emailPlaceholder: 'name@example.com',
    password: 'Password',
    passwordPlaceholder: 'Your password',
    passwordHint: 'At least 10 characters.',
    newPassword: 'New password',
    name: 'Full name',
    nameHint: 'It appears on your checks and inspections.',
    company: 'Company',
    role: 'Role',
  },
  roleDescription: {
    foreman: 'Does the daily check and reports defects',
    site_manager: 'Manages the site and its team',
    qualified_person: 'Inspects and releases scaffolds',
  },
  validation: {
    emailRequired: 'Enter the e-mail address.',
    emailInvalid: 'Enter an address like name@example.com.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least 10 characters.',
    passwordTooLong: 'Use at most 72 characters. Umlauts count twice, some symbols more.',
    roleRequired: 'Choose a role.',
    codeInvalid: 'The code has 12 letters and digits.',
  },
  signIn: {
    submit: 'Sign in',
    sendLink: 'E-mail me a sign-in link',
    forgotPassword: 'Forgot password?',
    noAccount: 'New here?',
  },
  expired: {
    title: 'Please sign in again',
    message: 'Your session has ended. Unsent records wait on this phone until the same account signs in.',
  },
  deletionCancelled: {
    title: 'Deletion request cancelled',
    message:
      'It was made before your address was confirmed, so it may not have been yours. To have your data deleted, request it again in Settings.',
  },
  deletedAccount: {
    title: 'Account deleted',
    removed: 'The records, photos and reminders of {{email}} are removed from this phone.',
    unsent_one:
      'This phone still holds the data of {{email}}, because 1 item was never sent. Your team cannot see it, so pass it on first.',
    unsent_other:
      'This phone still holds the data of {{email}}, because {{count}} items were never sent. Your team cannot see them, so pass them on first.',
    draft: 'This phone still holds the data of {{email}}, because it includes an unfinished form.',
    share: 'Share as text',
    discard: 'Remove from this phone',
    discardTitle: 'Discard what was not sent?',
    discardMessage:
      'Unsent records, photos and unfinished forms exist only on this phone and cannot be brought back. If one of them blocks a scaffold, warn your team first.',
    discarded: 'Data removed',
  },
  pendingLink: {
    invitation: 'To join the site, sign in or create an account with the address that was invited.',
    scaffold: 'Sign in to see this scaffold. Until you can see its status, do not use it.',
    due: 'Sign in to see what is due.',
  },
  register: {
    title: 'Create your account',
    subtitle: 'One account for all your sites.',
    submit: 'Create account',
    hasAccount: 'Already registered?',
  },
  code: {
    title: 'Check your mail',
    subtitle: 'We sent a link to {{email}}. Open it on this phone, or type the code from the mail.',
    linkTitle: 'Sign in by link',
    linkSubtitle: 'The code from your link is filled in below.',
    resetNote: 'You can choose a new password right after signing in.',
    label: 'Sign-in code',
    hint: 'It works once, for 15 minutes. No mail? Look in the spam folder.',
    resend: 'Send again',
    resent: 'A new link is on its way',
    requestNew: 'Ask for a new link',
  },
  profileSetup: {
    title: 'Welcome to Standfest',
  },
  password: {
    title: 'Choose a password',
    missingSubtitle:
      'You are signed in. With a password you need no link next time. If you had one before, it no longer works.',
    resetSubtitle: 'You are signed in. A new password signs you out on your other phones.',
    submit: 'Save password',
    skip: 'Not now',
    saved: 'Password saved',
  },
};
