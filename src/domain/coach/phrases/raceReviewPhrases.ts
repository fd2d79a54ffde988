import type { IntentPhrases } from './IntentPhrases';

export const weakestSegments: IntentPhrases = {
  decisive: [
    '{what} ... am|is|are ... weakest|worst|slowest|weakness',
    '{what} ... {lose} most',
    '{what} ... cost me most',
    '^ ... {what} ... weakest|worst|weakness|weak_link|weak_spot $',
    'rank|list|order|sort ... station|segments|weaknesses ... worst|weakest',
  ],
  strong: [
    '{what} ... work|focus ... first|most|biggest',
    'sabotage|ruin|wreck|kill ... my time|finish|race|result',
    'stand out ... bad',
    'underperform|lagging|weakest|weakness|weak_link|weak_spot|weak_point|weak_area|weak_station|limiting_factor|achilles_heel|bottleneck|kryptonite|nemesis|downfall|hanging_fruit|bang_for',
    'worst|slowest|poorest|problem|bad|weaker {part}|at',
    'where ... {lose} ... time|minutes|seconds|most|ground|AMOUNT',
    'where ... {gain} ... time|minutes|seconds|most|AMOUNT',
    'where ... time ... go|lost|hiding|disappear|table',
    'where ... suck|struggle|slow|slowest|weak|worst|behind|wrong|fall_short|lacking|rubbish',
    '{what} ... cost|hold|held|drag|let|slow|kill|sink|ruin|hurt|tank|wreck me|my',
    'which|what ... {part} ... cost|{lose}|suck|behind|fix|blame|problem|most_work|attention|struggle|holding|letting',
    '{what} ... i ... bad|rubbish|terrible|awful|crap|shit|suck|worst|weak at|on',
    'biggest|bigger|main|largest|easiest|quickest|cheapest|most|top|easy|quick|free ... loss|losses|leak|sink|gains|wins|problem|opportunity|room|savings|flaw|issue|drain',
    '{lose} most|all time',
    'room|area|scope for|to|of improve',
    '{what} ... stopping|keeping|preventing me',
    'time on table',
    'needs most? work|fixing|attention',
    '{what} ... should|do ... fix|prioritize|prioritise',
    'if ... only? fix|improve|change only? one',
  ],
  moderate: [
    '{what} ... work|focus|concentrate on',
    '{what} ... improve ... most|first',
    'where ... improve',
    'what went wrong',
    '{gain} ... AMOUNT',
    '{lose} ... time',
    'holding|letting|dragging|slowing me|my_time back|down',
    'worst',
  ],
  weak: [
    'weak|slowest|fix|losses|costing',
    'analyze|analyse|review|break_down|breakdown ... {race}|splits',
    'how ... my last|latest {race}',
    'how did i do',
  ],
};

export const strongestSegments: IntentPhrases = {
  decisive: [
    'rank|list|order|sort ... station|segments ... best',
    'strongest',
    'strongest|strengths_are|my_strengths $',
    '{what}|any|anything|anywhere ... i ... good|best|great|strong|decent|excel|shine at|in',
    'where|which ... i ... beat|outperform|ahead|above|excel|shine|crush|smash|dominate|better|fastest|faster & {peers}|average',
  ],
  strong: [
    '{part} ... solid|sorted|dialed|dialled|suits_me|fine_already|already_good',
    'best|good|top bits|parts',
    'i am ... quick|fast|elite|good & part|anywhere|station|where',
    '{what} is good $',
    'strongest|superpower|my_forte|bread_and_butter|weapon|strong_suit|strong_point|strong_station|strong_area|standout|stand_out|bright_spot|good_news|any_positives|bragging|proud',
    'my biggest|bigger|main|greatest|top|key|real? strengths|asset|edge|advantage',
    'my best|top|fastest|better|good NUMBER|two|three? {part}|discipline',
    'best|top NUMBER|two|three? station|segment|discipline',
    'where|which|what ... i ... excel|shine|ahead|crush|smash|dominate|nail|outperform|overtake|killing_it|edge|advantage',
    'where|which|what ... am|do|did i ... gain|make_up|making_up|pick_up|win|bank ... time|most|ground|places',
    '{what}|anything|something ... went|go|do|did|doing well|right|best',
    'which|what ... {part} ... best|good|strong|fastest',
    'where am i best|good|strong|fast|fastest|quickest',
    'working well',
    'good at anything? $',
    'not need to work|worry',
    'tell|give me something good|positive|nice',
  ],
  moderate: ['^ strengths|positives $', 'any strengths', 'best at'],
};

export const segmentAnalysis: IntentPhrases = {
  decisive: [
    'am|did|do i ... {lose} ... on|at|in ... {station}',
    '^ is|are|was|were ... {station} ... weakness|weak|strength|problem|holding|costing',
  ],
  strong: [
    '^ how {be} my run|stations $',
    'how {be}|did|does|do my ... {station}',
    'how did i do|go|get_on|perform ... {station}',
    'how long|fast|slow|quick|bad|good did|was|were|does|is|are ... {station}',
    'how much time ... {station}',
    'what {be} my ... {station} ... time|split|pace|like',
    'analyze|analyse|analysis|break_down|breakdown|look_at|tell_me_about|talk|thoughts|review|rate|check|show|dig_into|dive|stats|numbers|details|happened|wrong_with|up_with|deal_with|verdict ... {station}',
    'why ... {station} ... slow|bad|long|terrible|awful',
    '{be} my ... {station} ... ok|okay|alright|good|bad|slow|decent|problem|weakness|strength|weak|issue|costing',
    'how|what was|were|did|about|happened ... {ordinal} run|km|lap',
    'how|what was|were|did|about|happened ... run|lap NUMBER',
  ],
  moderate: [
    '{station} ... time|split|analysis|numbers|stats|breakdown|data|result',
    'how {be} my run|stations',
    'run|lap NUMBER',
  ],
  weak: ['{station}', 'my {run} ... splits|times|pace', '{ordinal} run'],
};

export const runFatigue: IntentPhrases = {
  decisive: [
    'slower|slow|worse ... each|every {run}|round',
    '{run} ... start slowing',
    'run|running fatigue|fade|decay|degradation|drop_off|dropoff|drift|slowdown',
    '{run}|pace & fade|fatigue|drop_off|dropoff|tail_off|fall_off|fell_off|deteriorate|decay|degrade',
    'first|early|opening ... {run}|four|4|half ... {versus}|than|and|to ... last|final|later|late|second_half|back_half & {run}',
    'last|final|later|late|second_half|back_half ... {run}|four|4 ... {versus}|than ... first|early|opening & {run}',
    'run NUMBER ... {versus}|than|to|and run NUMBER',
    '{run} ... slower and slower',
  ],
  strong: [
    'fade|fatigue|drop_off|dropoff|tail_off|slowdown|gas_out|gassed|run_out_of_gas|run_out_of_steam|hit_wall|bonk|fall_apart|fell_apart|positive_split',
    '{run}|pace|legs|i ... slow|slower|die|died|dying|dead|drop|crawl|shuffle|tank|crash|collapse|worse|gone|give_out|blow_up|blew_up|suffer|heavy|jelly|cooked|tired & {late}',
    '{run} ... get|got|become|much ... slower|worse',
    'stations ... wreck|ruin|kill|affect|take ... running',
    '{run} ... creep|start_to_drop|start_to_slow',
    'slow|slowing down & {run}|{late}|much|race',
    '{run}|pace ... slow|slower|die|drop|tank|suffer|heavy|fall ... after|off|as',
    '{run} ... consistent|consistency|even|steady|hold_up|held_up|stay_same',
    'consistent|steady ... my {run}',
    'hold|held|maintain|keep|sustain ... pace|speed ... {late}|through|throughout|across|all|whole',
    'as race goes|went|wears|progresses',
    'legs ... dead|die|gone|jelly|concrete|lead|heavy|cooked|shot|toast',
    'nothing left',
  ],
  moderate: ['{late} & {run}', 'tired|endurance|stamina|die|dying|blow_up|blew_up'],
};

export const heartRate: IntentPhrases = {
  decisive: ['my ticker'],
  topic: ['heart|heartrate|heartbeat|hr|bpm|pulse|hrmax|maxhr|beats_per'],
  strong: [
    'threshold|anaerobic|redline|red_line|red_zone|in_red|hrv|chest_strap',
    'zone 1|3|4|5|three|four|five',
    'what|which|my zones',
    'z2|z3|z4|z5',
  ],
  moderate: [
    'zones',
    'how hard ... i ... work|push|going',
    'effort_level|intensity|maxed_out|maxing_out',
  ],
};

export const transitions: IntentPhrases = {
  topic: ['transition|roxzone|rox_zone'],
  decisive: [
    'rox|rockzone|rock_zone|changeover|change_over',
    'time|long|slow|walk|faff|dawdle|rest|seconds|minutes ... between ... station|runs|exercises|segments',
  ],
  strong: [
    'between stations|exercises|runs_and|run_and',
    'in and out',
    'before|after ... each|every station',
    'into|in_to|to and out|from of? stations',
    'from ... run ... to ... station',
    'dead time',
    'faff|dawdle|standing_around|walking_around|entering_and',
  ],
  moderate: ['in between', 'water|aid|drink station|stop|table'],
};
