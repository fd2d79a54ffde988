export const reminders = {
  title: 'Reminders',
  timeFormat: 'h:mm a',
  training: {
    title: 'Training reminder',
    hint: 'On each day with a session',
    timeTitle: 'Training time',
    notificationTitle: 'Today: {{session}}',
  },
  result: {
    title: 'Result reminder',
    hint: 'The day after your race',
    timeTitle: 'Result time',
    notificationTitle: 'How did your race go?',
    notificationBody: 'Log your result to see where you gained and lost time.',
  },
  denied: 'Notifications are off',
  deniedHint: 'Allow them in your phone’s settings',
  scheduleFailed: 'Your reminders couldn’t be scheduled',
  channels: { reminders: 'Reminders', workout: 'Workout steps' },
} as const;
