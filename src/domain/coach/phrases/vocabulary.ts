import type { StationCode } from '../../course/course';

/** Alternatives in the notation of `compilePhrase`. */
export const STATION_ALIASES: Record<StationCode, string> = {
  ski_erg: 'ski|skiing|skierg|skier',
  sled_push: 'sled_push|sledpush|push|prowler|sledge_push|push_sled',
  sled_pull: 'sled_pull|sledpull|pull|rope|sled_drag|sledge_pull|pull_sled',
  burpee_broad_jump: 'burpees|burps|bbj|bbjs|broad_jumps',
  row: 'row|rower|rowerg',
  farmers_carry: 'farmers|carry|kettlebells|kb|kbs|fc',
  sandbag_lunges: 'lunges|sandbag|sand_bag',
  wall_balls: 'wall_balls|wallballs|wb|wbs|wallies|balls',
};

export const SLED_ALIASES = 'sled|sledge';
export const ERG_ALIASES = 'ergs';

/** Phrases refer to a class as `{name}`. */
export const WORD_CLASSES: Record<string, string> = {
  station: [...Object.values(STATION_ALIASES), SLED_ALIASES, ERG_ALIASES].join('|'),
  run: 'run|ran|laps|km|kms|kilometer|kilometre|1k|1km|1ks|k|ks',
  part: 'station|segment|part|bit|area|exercise|section|discipline|movement|element|split|one|event|thing',
  race: 'race|event|hyrox|comp|competition|result|attempt|outing|sim|simulation',
  be: 'is|are|am|was|were|been|be',
  what: 'what|which|where',
  ordinal: 'first|second|third|fourth|fifth|sixth|seventh|eighth|last|final|opening',
  late: 'later|late|end|second_half|back_half|last_few|last_two|last_three|last_four|last_NUMBER|final_few|final_two|final_three|halfway|half_way|back_end|closing|latter',
  versus: 'compare|comparison|vs|versus|against|stack_up|measure_up|relative|side_by_side|next_to',
  previous: 'previous|prior|before|earlier|first|debut|pb|pr|personal_best|old|other',
  peers:
    'others|everyone|everybody|people|athletes|competitors|racers|field|peers|men|women|guys|girls|ladies|blokes|males|females|man|woman|guy|bloke|folks|elite_athletes|pros|rest_of',
  better: 'better|faster|quicker|fitter|stronger|improve|progress',
  changed: 'better|faster|quicker|fitter|stronger|slower|worse|improve|dropping|down|up',
  lose: 'lose|lost|loose|losing|bleed|leak|waste|drop|hemorrhage|haemorrhage|give_away|give_up|throw_away|leave|shed|ship',
  gain: 'find|gain|save|shave|cut|make_up|claw|knock|trim|take|win_back|pick_up|chop|drop|get_back',
  achieve:
    'hit|break|crack|reach|achieve|make|manage|get|go|do|run|finish|beat|pull_off|dip|sneak|smash|nail',
  month:
    'january|february|march|april|june|july|august|september|october|november|december|jan|feb|sept|oct|nov|dec|spring|summer|autumn|winter',
  weekday: 'monday|tuesday|wednesday|thursday|friday|saturday|sunday',
};

/** Whole words that are rewritten before matching: shorthand, short typos and team pronouns. */
export const WORD_REPLACEMENTS: Record<string, string> = {
  im: 'i am',
  ive: 'i have',
  id: 'i would',
  weve: 'i have',
  we: 'i',
  us: 'me',
  our: 'my',
  ours: 'mine',
  whats: 'what is',
  wats: 'what is',
  hows: 'how is',
  wheres: 'where is',
  thats: 'that is',
  cant: 'can not',
  cannot: 'can not',
  dont: 'do not',
  doesnt: 'does not',
  didnt: 'did not',
  wont: 'will not',
  isnt: 'is not',
  arent: 'are not',
  havent: 'have not',
  couldnt: 'could not',
  wat: 'what',
  wot: 'what',
  wut: 'what',
  wht: 'what',
  wich: 'which',
  wer: 'where',
  whre: 'where',
  hw: 'how',
  y: 'why',
  u: 'you',
  ur: 'your',
  r: 'are',
  n: 'and',
  b4: 'before',
  v: 'vs',
  shud: 'should',
  shld: 'should',
  cud: 'could',
  wud: 'would',
  abt: 'about',
  gonna: 'going to',
  wanna: 'want to',
  avg: 'average',
  wk: 'week',
  wks: 'weeks',
  tmrw: 'tomorrow',
  tmr: 'tomorrow',
  yr: 'year',
  yrs: 'years',
  hart: 'heart',
  nee: 'knee',
  hert: 'hurt',
  herts: 'hurts',
  wal: 'wall',
  bals: 'balls',
  slead: 'sled',
  pul: 'pull',
  tym: 'time',
  '1st': 'first',
  '2nd': 'second',
  '3rd': 'third',
  '4th': 'fourth',
  '5th': 'fifth',
  '6th': 'sixth',
  '7th': 'seventh',
  '8th': 'eighth',
};

/** Dropped from questions, so that phrases need not allow for them. */
export const FILLER_WORDS = new Set(
  `the a an really actually just exactly please pls plz honestly basically literally currently
  usually always generally very ever absolutely totally completely roughly lol`.split(/\s+/),
);

/** Idioms whose words would otherwise name a station. */
export const IDIOM_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\bin a row\b/g, 'consecutively'],
  [/\bpush(ing|ed)? (it |myself )?(too )?hard(er)?\b/g, 'go hard'],
  [/\bpull(ing|ed)? (it |that |this )?off\b/g, 'achieve'],
  [/\bcarry(ing)? (on|over)\b/g, 'continue'],
];
