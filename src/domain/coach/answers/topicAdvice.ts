/** Advice for a narrower topic within an intent. The first whose `phrase` matches is used. */
export interface TopicAdvice {
  /** In the notation of `compilePhrase`. */
  phrase: string;
  advice: string;
  nextStep: string;
}

export const TECHNIQUE_TOPICS: readonly TopicAdvice[] = [
  {
    phrase: 'split|share|swap|divide|switch & reps|work|doubles|partner',
    advice:
      'In doubles, swap before either of you slows: about every 250 m on the ergs, every length on the sleds and every 10 to 15 wall balls. The stronger runner should take more of the station work, because you run at the slower one’s pace.',
    nextStep: 'Agree on every swap beforehand, and rehearse them together once.',
  },
];

export const TRAINING_TOPICS: readonly TopicAdvice[] = [
  {
    phrase: 'transition|roxzone|rox_zone',
    advice:
      'Quick transitions are a habit more than fitness, so practice them in sessions you already do.',
    nextStep: 'Jog from every run to the station, and start the first rep within three breaths.',
  },
  {
    phrase: 'taper|race_week|last_week|final_week|week_before|deload',
    advice:
      'In the last week, cut your training time by about half but keep short efforts at race pace, so you arrive fresh and still sharp.',
    nextStep: 'Do your last hard effort four or five days out, and rest the day before the race.',
  },
  {
    phrase: 'sim|simulation|dress_rehearsal',
    advice:
      'A full simulation takes nearly as much out of you as the race, so one is enough. A half simulation a few weeks earlier tests your pacing for much less.',
    nextStep:
      'Do the full one about two weeks out, on the race timer, and follow it with easy days.',
  },
  {
    phrase: 'rest|recover|recovery|overtraining|missed|skipped',
    advice:
      'You get fitter between sessions. Keep to two hard sessions a week, never on back-to-back days, and don’t make up the ones you miss.',
    nextStep: 'Take one full day off this week, and make every fourth week about a third lighter.',
  },
  {
    phrase: 'no|without|not_have|home ... sled|equipment|access|gym|skierg|rower|machine',
    advice:
      'You can train the same muscles without the equipment: steep hill or treadmill pushes for the sled push, heavy rows and backward drags for the pull, and band pulldowns for the ski erg.',
    nextStep: 'Swap those in at the same effort, and try the real equipment once before race day.',
  },
  {
    phrase: 'grip|forearms',
    advice: 'Grip limits the sled pull and the farmers carry, and it responds quickly to practice.',
    nextStep:
      'Twice a week, finish with three heavy carries and three dead hangs, each close to your limit.',
  },
  {
    phrase: 'how many|often|much ... week|days|train|sessions|run',
    advice:
      'Three to five sessions a week suits most athletes: one strength session, one compromised run, one tempo session, and easy running for the rest. Only two should be hard.',
    nextStep:
      'Pick the days you can keep every week in Plan, and add no more than a tenth to your weekly time.',
  },
  {
    phrase: 'lift|weights|squat|deadlift|strength',
    advice:
      'Strength makes the sleds and lunges cheaper, but running is half the race, so lifting shouldn’t crowd it out.',
    nextStep:
      'Once or twice a week, squat or deadlift for 4 sets of 5 to 8 reps, then do sled work and carries.',
  },
];

export const RACE_DAY_TOPICS: readonly TopicAdvice[] = [
  {
    phrase: 'caffeine|coffee|pre_workout|preworkout',
    advice:
      'If you train with caffeine, take your usual amount about an hour before the start. Race day is the wrong time for a first or a bigger dose.',
    nextStep: 'Try the same drink and timing before your next hard session.',
  },
  {
    phrase: 'eat|breakfast|dinner|meal|food|carbs|gel|fuel|fuelling|nutrition|snack',
    advice:
      'Eat familiar, carb-rich meals the day before, and a low-fat, low-fiber one about three hours before your start. If you’ll race for well over an hour, one gel around the row helps.',
    nextStep: 'Rehearse that exact meal and gel before a hard session. Try nothing new on the day.',
  },
  {
    phrase: 'drink|water|hydrate|hydration|electrolytes',
    advice:
      'Drink normally the day before, and sip a bottle with electrolytes through the two hours before your start. In the race, a few mouthfuls are enough.',
    nextStep: 'Choose two transitions for a drink, and take it on the move.',
  },
  {
    phrase: 'warm|warmup',
    advice:
      'Start about 30 minutes before your wave: 10 minutes of easy jogging or rowing, leg swings and lunges, a few reps of sled and wall balls, then three short strides at race pace.',
    nextStep: 'Finish 10 minutes before the start, and keep moving in the start pen.',
  },
  {
    phrase: 'shoes|trainers|sneakers|footwear|gloves|wear|kit|gear|pack|bring|checklist',
    advice:
      'Wear running shoes with a grippy rubber sole, because the sleds are on carpet, and light clothes that you’ve trained in. Most athletes skip gloves. Pack ID, your ticket, a charged watch, a bottle, a gel and dry clothes.',
    nextStep: 'Push a sled in your race shoes once beforehand, and pack the night before.',
  },
  {
    phrase:
      'nervous|nerves|anxious|anxiety|jitters|butterflies|freaking|terrified|scared|calm|sleep|mental|mindset|bricking',
    advice:
      'Nerves and a poor last night are normal, and they cost far less than they feel like they will. Their real danger is a start that’s too fast.',
    nextStep: 'In the start pen, breathe out slowly and think only about your first run’s pace.',
  },
];

export const RACE_DAY_OVERVIEW = {
  advice:
    'Arrive about 90 minutes early, learn the way in and out of each station and how many laps make a run, and warm up for 20 minutes. Eat, drink and wear only what you’ve trained with.',
  nextStep: 'Set your target in Race Setup the night before, and charge your watch.',
};
