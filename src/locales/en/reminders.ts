export const reminders = {
  title: 'Reminders',
  time: 'Time',
  timeFormat: 'h:mm a',
  training: {
    title: 'Training days',
    hint: 'On each day with a session',
    timeTitle: 'Remind me to train at',
    notificationTitle: 'Today: {{session}}',
  },
  result: {
    title: 'Race result',
    hint: 'The day after your race',
    timeTitle: 'Remind me to log my result at',
    notificationTitle: 'How did your race go?',
    notificationBody: 'Log your result to see where you gained and lost time.',
  },
  denied: 'Notifications are off',
  deniedHint: 'Allow them in your phone’s settings to get reminders.',
  scheduleFailed: 'Your reminders couldn’t be scheduled',
  channels: { reminders: 'Reminders', workout: 'Workout steps' },
} as const;
