export const workout = {
  complete: 'Workout complete',
  paused: 'Paused',
  next: 'Next: {{step}}',
  lastStep: 'Last step',
  caption: {
    timeLeft: 'Time left',
    time: 'Time',
    totalDistance: '{{distance}} total',
    distanceLeft: '{{distance}} to go',
    noDistance: 'No GPS yet',
  },
  controls: {
    pause: 'Pause',
    resume: 'Resume',
    nextStep: 'Next step',
    stepDone: 'Step done',
  },
  menu: { title: 'Workout options', end: 'End workout', discard: 'Discard workout' },
  end: {
    title: 'End the workout here?',
    message: 'You can still save what you’ve done so far.',
    confirm: 'End workout',
    cancel: 'Keep going',
  },
  discard: {
    title: 'Discard this workout?',
    message: 'Its time, distance and heart rate are deleted. This can’t be undone.',
    confirm: 'Discard workout',
    cancel: 'Keep it',
  },
  alerts: {
    title: 'Know when a step ends',
    message:
      'With notifications on, your phone tells you when a timed step ends, even while it’s locked.',
    allow: 'Turn on notifications',
    skip: 'Start without them',
    finishBody: 'Open Splitline to save it.',
  },
  metrics: { time: 'Time', distance: 'Distance', pace: 'Avg pace', heartRate: 'Avg heart rate' },
  summary: {
    endedEarly: 'Workout ended',
    stepCount: '{{stepCount}} of {{totalCount}} steps',
    steps: 'Steps',
    save: 'Save workout',
    discard: 'Discard',
    saved: 'Workout saved',
  },
  health: {
    granted: 'Saving also adds this workout to Apple Health.',
    undetermined: 'Add your workouts to Apple Health.',
    connect: 'Connect Apple Health',
    denied:
      'Apple Health access is off, so this workout stays in Splitline. Allow it in Settings, under Privacy & Security, then Health.',
    failed: 'Saved in Splitline, but not in Apple Health.',
  },
} as const;
