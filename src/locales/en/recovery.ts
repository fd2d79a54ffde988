export const recovery = {
  crash: {
    title: 'Something went wrong',
    message: 'Your races are safe, and a running clock is still running. Restart to carry on.',
    restart: 'Restart',
  },
  loadFailure: {
    title: 'Your data couldn’t be opened',
    message: 'Nothing has been changed. Check that your phone has free space, then try again.',
  },
  unreadableFound: 'Some saved data couldn’t be opened. See Settings.',
  unreadable_one:
    'One saved item couldn’t be opened. It is kept as it was, and “Export everything” includes it.',
  unreadable_other:
    '{{count}} saved items couldn’t be opened. They are kept as they were, and “Export everything” includes them.',
} as const;
