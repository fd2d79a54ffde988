/**
 * The words that typos are corrected to. The list is short because there is no dictionary here: a
 * correct word one edit away from a keyword is also rewritten, unless it is in `ORDINARY_WORDS`.
 */
export const SPELLING_KEYWORDS = `
  skierg sled sleds push pull burpee burpees broad rower rowing farmer farmers carry kettlebells
  sandbag lunge lunges wall balls wallballs station stations segment running splits race races
  weakest weakness weaknesses worst slowest losing biggest strongest strength strengths best
  realistic achievable doable feasible possible ambitious predict prediction target minutes
  pace pacing strategy compare compared comparison difference between previous versus
  fatigue fading slower faster second consistent heart heartrate pulse zone
  transition transitions roxzone improve improving improved improvement progress progressing trend
  plateau getting better average percentile benchmark group category analyze analysis
  training train workout workouts session sessions exercises program taper week
  technique properly posture efficient damper breakfast nutrition caffeine nervous warmup before
  should where which what time
  pain painful hurts hurting injury injured swollen swelling sprained strained cramp cramps cramping
  dizzy dizziness nauseous nausea vomiting fever headache migraine asthma palpitations pregnant
  knee knees ankle achilles shoulder hamstring tendon tendonitis plantar stomach physio doctor
`
  .trim()
  .split(/\s+/);

export const ORDINARY_WORDS = `
  fewer trail trait tread tape tamper ruining loving packing placing facing hunts hunting heard heat
  hears bread board curry former farther fasted fester foster shower butter bitter batter gutting
  angle clamp crap camp camps knew bells bills bulls spelling smelling selling sweating stained
  witch spits present lunch rose pause purse transaction translation production protection
  composed competed competing processing realist tending
`
  .trim()
  .split(/\s+/);
