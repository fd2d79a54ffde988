/** The opening of a lookup. Anchored, so that "how do I beat my PB" is not one. */
const LOOKUP =
  '^ so|and|ok|hey? coach? can_you? what_is|what_was|what_are|which_is|which_was|tell_me|show_me|remind_me_of|remind_me|when_was|where_was? my?';
const END = 'time|result? so_far|again|now|right_now? $';
const BEST = 'pb|pr|personal_best|personal_record';
const RECORD = `${BEST}|best|fastest|quickest|slowest|worst`;
const SEGMENT = '{station}|run_NUMBER|first_run|last_run';
/** The rest of a segment's name, or a second segment. */
const SEGMENT_TAIL = 'and? {station}? {station}|erg? split?';
const RACE = 'race|event|hyrox|comp|competition';
const OTHER_DISTANCE = '2k|3k|5k|10k|2km|5km|10km|2000m|marathon|parkrun';

/** Lookups, in the notation of `compilePhrase`. The first fact with a matching phrase wins. */
export const FACT_PHRASES = {
  /** What the summary does not hold. */
  unavailable: [
    `${OTHER_DISTANCE} time? ${BEST} $`,
    `${LOOKUP} ${RECORD}? ${OTHER_DISTANCE} ${END}`,
    `can|could i run|row|do|get ... ${OTHER_DISTANCE} in|under|sub under? AMOUNT|TIME`,
    `${LOOKUP} resting|hrv|vo2|vo2max|weight|bib`,
    `^ where is my next? ${RACE} $`,
    `^ what_time|when does|is my ${RACE}|wave|heat start`,
    '^ what|which place|position did i',
    '^ how heavy|far|long is {station} {station}|erg? in|for? open|pro|doubles? $',
    '^ how many reps_of? {station} reps? are_there|do_i_have_to|are_in',
    'what finish? time ... AMOUNT ... give|get me',
  ],
  segmentRecord: [
    `${LOOKUP} ${RECORD} time|split? on|for|at? ${SEGMENT} ${SEGMENT_TAIL} ${END}`,
    `${LOOKUP} ${SEGMENT} ... ${BEST} ${END}`,
    `can|could|will i ${BEST} on? my? ${SEGMENT}`,
    `can|could|will i beat my ${SEGMENT} ... ${BEST}`,
  ],
  runRecord: [
    `${LOOKUP} ${RECORD} run|km|lap split? ${END}`,
    `${LOOKUP} ${RECORD} run|km|lap at|in`,
    '^ which run|lap was my? fastest|quickest|slowest',
  ],
  kindTotal: [
    `${LOOKUP} total run|station`,
    `${LOOKUP} average? run? pace ${END}`,
    `${LOOKUP} average run|km ${END}`,
    `${LOOKUP} average run? pace at|in|per`,
    '^ what pace did i',
    '^ how long did my|i spend? on? runs|stations take? in? total|all? $',
  ],
  personalBest: [
    `${LOOKUP} current|hyrox? ${BEST} ${END}`,
    `${LOOKUP} ${BEST} in|for open|pro|doubles|relay $`,
    `${LOOKUP} best|fastest|quickest time|finish|result|race|hyrox ${END}`,
    `^ when|where did i set|get|run my ${BEST} $`,
    `^ do i have ${BEST}`,
  ],
  slowestRace: [`${LOOKUP} worst|slowest time|finish|result|race|hyrox ${END}`],
  raceCount: [
    `^ how many ${RACE} have|did|do i done|do|have|run|race|log|finish|complete|save? ${END}`,
    'how many times have i raced',
    '^ list my races',
  ],
  nextSimulation: ['^ when is my next? race? sim|simulation $'],
  raceDate: [
    `^ when|what_day|what_date is my? next? ${RACE} day? ${END}`,
    `^ how long|many_days|many_weeks ... until|till|to my? next? ${RACE} day? $`,
    `${LOOKUP} next? race date $`,
    '^ when am|do i race next? $',
  ],
  schedule: [
    '^ what|when is my? next session|workout $',
    '^ what is on|planned for? today|tomorrow|this_week $',
  ],
  target: [`${LOOKUP} current? target|goal finish? ${END}`],
  prediction: [`${LOOKUP} current? predicted|prediction|projected finish? ${END}`],
  maxHeartRate: ['^ what is my max|maximum heart_rate|hr|heartrate|pulse $'],
  category: [`${LOOKUP} division|age_group|category $`, '^ what|which division|age_group am i in'],
  raceResult: [
    `${LOOKUP} last|latest|most_recent|first time|finish|result|${RACE} ${END}`,
    '^ what was|is my finish|race? time|result at|in|last_race|last_time',
    '^ what was my finish? time $',
    '^ what time? did i finish|get|do|run in|at|last',
    '^ how did i do at|in|last',
    '^ when did i last race',
  ],
} satisfies Record<string, string[]>;

export type Fact = keyof typeof FACT_PHRASES;
