export const coach = {
  title: 'Coach',
  subtitle_zero: 'Pacing, training and technique',
  subtitle_one: 'Answers from your race',
  subtitle_other: 'Answers from your {{count}} races',

  locked: {
    title: 'Ask about your own racing',
    losses: 'Where can I find two minutes?',
    lossesDetail: 'The stations that cost you most',
    target: 'Can I go sub 90?',
    targetDetail: 'A verdict, and the splits it takes',
    training: 'What should I train this week?',
    trainingDetail: 'One next step from your plan',
  },

  consent: {
    title: 'What the coach sees',
    intro: 'To answer you, the app sends this to our server:',
    questions: 'Your question',
    questionsDetail: 'With the last few messages',
    races: 'Up to 12 races',
    racesDetail: 'Names, dates, splits and heart rate',
    profile: 'Your goal and plan',
    profileDetail: 'Division, sex, age group, maximum heart rate, target and next sessions',
    retention:
      'The coach doesn’t store or log any of it. Your conversation stays on this phone, and in your backup if you sign in.',
    disclaimer: 'The coach gives training advice, not medical advice.',
    agree: 'Agree and continue',
    withdraw: 'Stop sharing with the coach',
  },

  empty: {
    title: 'What do you want to know?',
    withRaces: 'Every answer is worked out from your own splits, heart rate and plan.',
    withoutRaces:
      'Ask about pacing, training or technique. Log a race for answers from your splits.',
    logRace: 'Log a race',
  },

  suggestions: {
    losses: 'Where can I find two minutes?',
    fade: 'Do I fade on the runs?',
    target: 'Is {{target}} realistic?',
    prediction: 'What time can I expect?',
    pacing: 'How should I pace my race?',
    comparison: 'Compare my last two races',
    training: 'What should I train this week?',
    benchmark: 'How do I compare to my age group?',
    technique: 'Any tips for wall balls?',
    raceDay: 'What should I eat on race day?',
  },

  composer: {
    label: 'Your question',
    placeholder: 'Ask about your racing',
    send: 'Send',
    tooLong: 'That’s {{length}} characters. Shorten it to {{limit}}.',
  },
  offline: 'You’re offline. Connect to ask the coach.',

  message: {
    question: 'You: {{text}}',
    pending: 'Working it out',
    source: 'From {{name}}, {{date}}',
    unnamedSource: 'From your race on {{date}}',
    model: 'Worded by AI',
  },
  failures: {
    noAnswer: 'The coach didn’t answer.',
    dailyLimit: 'You’ve reached today’s limit of questions.',
    subscription: 'Your subscription couldn’t be confirmed.',
  },

  clear: {
    action: 'Clear conversation',
    title: 'Clear the conversation?',
    message: 'Every question and answer is deleted, on your other devices too. Your races stay.',
    confirm: 'Clear',
  },
} as const;
