import { HEALTH_CONCEPTS } from './medicalPhrases';
import { WORD_CLASSES } from './vocabulary';

/**
 * Groups of near-synonyms, as alternatives in the notation of `compilePhrase`. Each group is one
 * feature of the classifier, so what the examples teach about one word applies to the others.
 */
export const CONCEPTS: Record<string, string> = {
  ...WORD_CLASSES,
  ...HEALTH_CONCEPTS,
  fatigueSlang:
    'kill|destroy|murder|die|dying|died|dead|death|cooked|toast|fried|smoked|gassed|knackered|shattered|spent|brutal|jelly|lead|concrete|zombie|fumes|empty|blow_up|blew_up|wiped|crush|wreck|ruin|hate|broke_me|breaks_me|suffer|torture|hell|nightmare',
  decline:
    'fade|slow_down|slower|drop|dip|tank|crumble|crack|nosedive|tail_off|fall_off|fall_apart|fall_away|decay|decline|deteriorate|crawl|shuffle|plod|slowdown|dropoff|creep|drift|unravel|implode',
  steadiness: 'hold|maintain|sustain|steady|even|consistent|flat|same|survive|durable|keep',
  praise:
    'best|strongest|strength|strong|great|excel|shine|ace|nail|proud|brag|impressive|asset|advantage|edge|ahead|positive|highlight|standout|forte|weapon|solid|well|right|talent|gift|star|flying|smash|own|dominate|outperform|beat',
  criticism:
    'worst|weakest|weak|weakness|poor|poorest|bad|slowest|rubbish|terrible|awful|suck|problem|flaw|hole|gap|limiter|bottleneck|behind|wrong|struggle|lagging|culprit|offender|blame|fix|cost|leak|drag|liability|dire',
  rating:
    'good|decent|respectable|ok|okay|alright|normal|average|typical|usual|par|standard|competitive|elite|median',
  ranking:
    'rank|percentile|percent|podium|top_NUMBER|top_ten|top_half|leaderboard|standing|placing|division|category|bracket|age|masters|field|pack',
  likelihood:
    'realistic|possible|doable|feasible|achievable|likely|likelihood|chance|odds|shot|hope|dream|fantasy|ambitious|mad|crazy|bet|reckon|capable|predict|forecast|estimate|expect|ballpark|reach|cards',
  goal: 'goal|target|aim|sub|under|break|pb|pr',
  racePlan:
    'pace|splits|strategy|tactics|schedule|checkpoint|budget|allow|afford|ration|distribute|spread|map|lay_out|go_out|hold_back|conservative|aggressive|cruise|per_km|per_mile',
  history:
    'trend|progress|improvement|plateau|stagnate|stall|evolve|develop|history|season|year|months|over_time|since_i|used_to|so_far|lately|long_term|trajectory|direction',
  change: 'change|different|difference|delta|swing|gap|between|than|overlay|contrast',
  inspection:
    'analyze|analyse|analysis|review|rate|grade|verdict|thoughts|look|show|tell|numbers|stats|data|zoom|check|read|assess',
  workout:
    'train|workout|session|drill|exercise|program|programme|block|intervals|tempo|gym|lift|weights|squat|deadlift|emom|amrap|circuit|brick|hill|mileage|volume|base|taper|deload|mobility|yoga|core|bike|cycling|swim|treadmill|strengthen|build|practice|accessory|plyometrics|conditioning|cardio',
  calendar: 'week|weekly|month|day|today|tomorrow|daily',
  movement:
    'technique|form|cue|grip|stance|posture|angle|lean|hinge|stroke|stride|step|rep|rhythm|breathe|catch|throw|handle|strap|position|upright|straight|bent|wide|narrow|deep|depth|allowed|rule|penalty|judge|mistake|sets',
  food: 'eat|breakfast|lunch|dinner|meal|carbs|gel|fuel|snack|banana|porridge|oats|bagel|pasta|rice|sweets|drink|juice|coffee|caffeine|water|electrolytes|salt|hydrate|nutrition',
  clothing:
    'wear|shoes|trainers|socks|shorts|tights|shirt|vest|top|gloves|kit|gear|bag|pack|bring|headphones|belt',
  nerves:
    'nervous|nerves|anxious|panic|scared|terrified|jitters|butterflies|calm|stress|mantra|mindset|mental|freak|dread|overthink',
  logistics:
    'venue|wave|heat|registration|check_in|pen|tunnel|chip|arrive|wake|morning|night_before|day_before|on_day|race_day|start_line|gun|queue|spectators|travel|warm_up',
  idleTime:
    'faff|dawdle|dither|stroll|loiter|hang_about|hang_around|standing_around|breather|downtime|gaps|in_between|in_and_out|between_stations|entering|exit|changeover',
  intensity: 'zone|threshold|red|redline|max|aerobic|anaerobic|intensity|effort|beats|lactate',
};
