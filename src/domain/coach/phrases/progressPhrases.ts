import type { IntentPhrases } from './IntentPhrases';

export const raceComparison: IntentPhrases = {
  decisive: [
    '{versus}|difference|differ|between|changed|change ... two|2|both ... {race}',
    'last|latest|recent|this|second ... {race}|one & {versus}|than|difference|differ ... {previous}|one_before',
    '{versus}|than ... my? last|previous|first|best {race}|time|one|year',
    '{versus}|than ... my? pb|pr|personal_best|debut',
    '{race} NUMBER|one ... {versus}|and|to|than ... {race} NUMBER|two',
  ],
  strong: [
    'last|latest|recent two|2 ... {race}',
    'what ... changed|different|difference ... between|since|from|this_time|last',
    'difference|differ|changed|gain|lose|improve ... between',
    'compare|comparison ... {race}|them|both',
    '{race} ... {versus} ... {race}',
    'why ... i ... slower|faster|quicker|worse|better ... than|this_time|in|at|last',
    'slower|faster|quicker|worse|better ... in|at ... than ... in|at',
    '{month} & {versus}|than|difference',
    'side by side',
    'head to head',
    'one before',
    'this time & last time',
  ],
  moderate: ['vs|versus|compare|comparison', 'last|previous time', 'pb|pr & off|behind|beat|far'],
  weak: ['difference|than'],
};

export const trend: IntentPhrases = {
  decisive: [
    'trend|trajectory|plateau|stagnate|stagnant|regress|flatline',
    '{changed}|changed|progression|times|going|look ... over|across|through ... time|season|year|months|races|history & my|i|me',
  ],
  strong: [
    'am|have i ... improve|progress|stall|stuck|peaked|going_backwards|declining',
    'am|have i ... get|got|gotten|become ... {changed}',
    'if|whether i am ... improve|progress|get',
    'is|are|has|have my ... get|got|gotten|going|coming|come|gone ... {changed}|along|anywhere',
    'is|are|has|have my ... improve|progress|drop|changed|stall',
    'how much|far ... have i ... improve|come|progress|faster',
    'progress|progression',
    'right|wrong direction|way & heading|going|moving',
    'over time',
    'since i started|began',
    'since my first|debut',
    'race to|by|on|after|over race',
    'year on|over year',
    'all my ... races|results|times',
    'last|past three|four|five|six|few|3|4|5|6|several races|events|results',
    'paying|paid off',
    'training ... working',
    'rate of improvement',
  ],
  moderate: [
    'history|season|so_far|long_term|backwards',
    'getting ... faster|slower|better|worse|fitter',
    'my improvement|pb|pr|personal_best|best_time|finish_times|results',
  ],
};

export const benchmark: IntentPhrases = {
  decisive: [
    'age_group|agegroup|age_bracket|age_category|my_age|same_age|ag|percentile|benchmark|median',
    '{versus}|than|among|amongst ... {peers}|average|typical|norm|my_division|my_category',
    'good|decent|respectable|average|normal|typical|ok|slow|fast|bad|competitive ... for ... {peers}|year_old|first_timer|beginner|division|category|open|pro|doubles|NUMBER',
    'above|below average|par',
  ],
  strong: [
    'where do|would|does i|that|my_time ... rank|stand|sit|place|fall|put',
    'how do|would i compare|rank|stack|measure',
    'top|bottom NUMBER|ten|half|quarter|third',
    'what is ... good|average|typical|normal|decent|respectable|competitive ... time|split|finish|{station}',
    'typical|average|normal ... {peers}|finisher|person',
    'most|other {peers}',
    'am i ... average|any_good|competitive|mid_pack|midpack|slow_for|fast_for',
    'is TIME ... good|decent|respectable|slow|fast|average|bad',
    'year old',
    'in my|their 20s|30s|40s|50s|60s|twenties|thirties|forties|fifties|sixties',
  ],
  moderate: ['{peers}', 'rank|leaderboard|podium|percent|masters|norm|typical'],
  weak: ['average|normal|division'],
};

export const targetFeasibility: IntentPhrases = {
  decisive: [
    'TIME|goal|target & realistic|unrealistic|achievable|doable|feasible|attainable|reachable|possible|ambitious|within_reach|out_of_reach|in_reach|on_cards|delusional|dreaming|pipe_dream|kidding|crazy|stretch|chance|odds|likely',
  ],
  strong: [
    'can|could|will|would i ... TIME',
    'i can|could|will ... TIME',
    'can|could|will|would i ... {achieve} ... goal|target|pb|pr|hour',
    'on track|course|target|pace_for',
    'shot at',
    'capable|ready|enough|in_shape|in_me & TIME|goal|target',
    'predict|prediction|projected|forecast|estimate & time|finish|{race}|my|me',
    'what ... time ... can|could|will|should|would ... expect|aim|get|finish|run|do|target|go|hit|shoot',
    'what ... realistic|sensible|reasonable|achievable ... time|goal|target|finish',
    'what ... goal|target ... should|set',
    'how far|close ... TIME|goal|target',
    'how fast can|could|will i',
    'what will i ... finish|get|run|do',
    'goal|target ... too|soft|easy|hard',
  ],
  moderate: ['TIME', 'realistic|achievable|doable|feasible|chances|odds|predict|qualify'],
  weak: ['goal|target|aim'],
};

export const pacing: IntentPhrases = {
  decisive: [
    'what|which ... pace|splits|split|speed|times ... should|need|must|required|aim|hold',
    'how ... should|do|to ... pace',
    'pace|pacing|split|splits|race plan|strategy|chart|band|guide|sheet|targets',
    'how fast|quick|quickly|hard|slow|easy ... should|need|must|have_to & {run}|{station}|start|go_out|each|open',
    'splits|pace ... for|to ... TIME|my_target|my_goal',
  ],
  strong: [
    'go|going|went|start|set|head|come|came out|off? too? fast|hard|hot|quick|slow|easy|conservative|steady & out|off|start',
    'negative|even|target|goal splits|pace|effort',
    'hold back',
    'TIME & splits|pace|per_km|per_k|per_station|each|break_down|breakdown|budget',
    'give|build|make|plan|lay|work ... splits',
    'distribute|spread|budget|ration|manage ... effort|energy|time',
    'how long should ... take|spend',
    'should i ... bank|save|conserve ... time|energy|legs|something',
    'first|opening {run} ... too fast|quick|hard',
    'should i ... push|attack|cruise|sprint|ease|go_hard|go_easy|go_all_out',
  ],
  moderate: ['pace', 'strategy|game_plan|tactics', 'per km|k|mile|kilometer|kilometre'],
  weak: ['splits'],
};
