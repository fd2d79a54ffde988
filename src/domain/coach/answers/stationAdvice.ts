import type { StationCode } from '../../course/course';

interface StationAdvice {
  /** How to move, as full sentences. */
  technique: string;
  /** What usually holds athletes back, as a full sentence. */
  limiter: string;
  /** One thing to try on the next attempt. */
  cue: string;
  /** Follows "once a week, do". `{load}` is the race load in the athlete's units. */
  drill: string;
}

/** Durations are in words, so that every clock time in an answer is one of the athlete's figures. */
export const STATION_ADVICE: Record<StationCode, StationAdvice> = {
  ski_erg: {
    technique:
      'Start tall, hinge at the hips and let your body weight pull the handles down. Keep the elbows bent and close, finish beside your thighs, and don’t turn it into a squat. A damper of 5 to 7 suits most athletes.',
    limiter: 'The ski erg rewards a strong trunk and a pace you can run away from.',
    cue: 'hold long, even strokes at 35 to 42 a minute, and step off able to run',
    drill: '4 × 500 m on the ski erg at race pace, each straight into a 400 m run',
  },
  sled_push: {
    technique:
      'Get low with a flat back, lock your arms or rest your forearms on the posts, and drive with short, quick steps. Starting the sled costs the most, so keep it moving for the whole length.',
    limiter: 'The sled push comes down to leg strength and how often you stop.',
    cue: 'push each length without stopping, and take three breaths at the turn',
    drill: '6 × 12.5 m of sled push at {load}, with a 200 m run after every second length',
  },
  sled_pull: {
    technique:
      'Take the slack out of the rope, sit back with long arms and walk backward through the box, so your legs and hips do the work. Drop the rope to one side to keep it from under your feet.',
    limiter: 'Most time on the sled pull goes when the arms tire and the legs aren’t helping.',
    cue: 'use the whole box on every pull, and keep your arms straight',
    drill: '6 × 12.5 m of sled pull at {load}, walking backward, with 60 seconds of rest',
  },
  burpee_broad_jump: {
    technique:
      'Drop straight down, step up one foot at a time and jump from there without standing tall. Stepping up is slightly slower per rep but keeps your breathing under control. A medium jump that you can repeat beats a long one.',
    limiter: 'Burpees are lost in the pauses, so train a rhythm you never have to break.',
    cue: 'pick a rhythm that feels too easy for the first 20 m, and never stop moving',
    drill: '4 × 20 m of burpee broad jumps at one steady rhythm, each straight into a 400 m run',
  },
  row: {
    technique:
      'Push with the legs, swing the body, then finish with the arms, and come back in the opposite order. Take twice as long on the way forward as on the drive. A damper of 4 to 6 suits most athletes.',
    limiter: 'The row rewards leg drive and an even pace far more than a high stroke rate.',
    cue: 'settle at 24 to 28 strokes a minute within ten strokes, and breathe on every one',
    drill: '3 × 1,000 m on the rower at race pace, each straight into a 400 m run',
  },
  farmers_carry: {
    technique:
      'Chalk up, grip the middle of the handles and stand tall with your shoulders down. Take short, fast steps so the weights don’t swing. Putting them down costs more than slowing a little.',
    limiter: 'The carry is decided by your grip, and every stop costs several seconds.',
    cue: 'go unbroken, or plan one short stop at halfway before your grip forces it',
    drill: '4 × 100 m of farmers carry with {load} in each hand, unbroken, with 60 seconds of rest',
  },
  sandbag_lunges: {
    technique:
      'Set the bag high across your shoulders and keep your chest up. Touch the back knee down lightly, drive through the front heel and stand fully at the top. A medium stride saves your legs for wall balls.',
    limiter: 'Lunges test leg endurance more than strength, so train them long and tired.',
    cue: 'step straight through into the next rep, and rest standing, because the bag may not go down',
    drill: '4 × 25 m of lunges with {load}, each straight into a 400 m run',
  },
  wall_balls: {
    technique:
      'Stand an arm’s length from the target with the ball under your chin. Squat below parallel, throw with your legs, and catch on the way down into the next rep. Breathe out on every throw.',
    limiter: 'Wall balls are lost in the rests, so train steady sets with short breaks.',
    cue: 'plan sets of 25, 20, 20, 15, 10 and 10, with three breaths between, and break before you have to',
    drill: 'five sets of 20 wall balls with the {load} ball and 20 seconds of rest, after a run',
  },
};

export const RUN_ADVICE: StationAdvice = {
  technique:
    'Leave each station with short, quick steps and relaxed shoulders, and let your stride open as your breathing settles. Run tall, land under your hips and take the inside line on the turns.',
  limiter: 'Running is half the race, and the skill is holding your pace on tired legs.',
  cue: 'treat the first 200 m of every run as recovery on the move, then build to race pace',
  drill: '4 × 800 m at race pace, each straight after half a station, with 90 seconds of rest',
};
