export const account = {
  title: 'Account and backup',
  signIn: 'Sign in with Apple',
  signedIn: 'Signed in with Apple',
  backupSearch: {
    searching: 'Looking for your backup…',
    empty: 'This account has no backup yet. Fill in your details to get started.',
    unreachable: 'We’ll restore your backup as soon as we can connect.',
  },
  guest: {
    title: 'Back up your races',
    message: 'They’re only on this phone. Sign in to keep them safe and see them on any device.',
  },
  unavailable: {
    title: 'Backup is unavailable',
    message: 'Your races are saved on this phone. Export them now and then to keep a copy.',
  },
  backup: {
    upToDate: 'All backed up',
    syncing: 'Backing up…',
    offline: 'You’re offline',
    failed: 'Couldn’t back up',
    waiting: 'Backing up soon',
    lastToday: 'Last backup today at {{time}}',
    lastOnDate: 'Last backup {{date}} at {{time}}',
    timeFormat: 'h:mm\u00a0a',
    never: 'No backup yet',
    pending_one: '{{count}} change waiting',
    pending_other: '{{count}} changes waiting',
    willRetry: 'We’ll keep trying',
    unreadable_one: '{{count}} item in your backup can’t be opened. Updating Splitline may help.',
    unreadable_other:
      '{{count}} items in your backup can’t be opened. Updating Splitline may help.',
    backUpNow: 'Back up now',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your races stay on this phone and in your backup. New changes won’t be backed up.',
    pendingMessage_one:
      '{{count}} change isn’t backed up yet. It stays on this phone until you sign in again.',
    pendingMessage_other:
      '{{count}} changes aren’t backed up yet. They stay on this phone until you sign in again.',
  },
  merge: {
    title: 'Add your data to this account?',
    message:
      'The races and training on this phone came from a different account. If you continue, they’re copied to {{account}} and combined with what’s there.',
    unnamedAccount: 'the account you just chose',
    confirm: 'Add to this account',
    decline: 'Stay signed out',
  },
  deletion: {
    action: 'Delete all data',
    title: 'Delete all data?',
    devices: { ios: 'this phone and your watch', android: 'this phone' },
    guestMessage:
      'Your races, plan and profile will be erased from {{devices}}. This can’t be undone.',
    signedOutMessage:
      'Your races, plan and profile will be erased from {{devices}}. Your backup stays: sign in first to delete it too.',
    signedInMessage:
      'Your account and its backup will be deleted, and your races, plan and profile erased from {{devices}}. This can’t be undone.',
    appleNote: 'Apple will ask you to confirm.',
    subscriptionNote: {
      ios: 'This doesn’t end your subscription. Cancel it in the App Store.',
      android: 'This doesn’t end your subscription. Cancel it in Google Play.',
    },
    confirm: 'Delete everything',
    pendingTitle: 'Deletion isn’t finished',
    pendingMessage:
      'We’ll delete your account as soon as we can connect. Your data on this phone goes with it, even what you add now.',
    offline: 'You’re offline.',
    failed: 'Your data couldn’t be erased from this phone. Please try again.',
  },
  toasts: {
    signedIn: 'You’re signed in. Backup is on.',
    signInOffline: 'No connection. Try signing in later.',
    signInRefused: 'Couldn’t sign in. Your data is safe.',
    expired: 'You’ve been signed out. Sign in again to keep backing up.',
    accountDeleted: 'Your account was deleted on another device. Backup is off.',
  },
} as const;
