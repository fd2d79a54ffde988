import type { IntentPhrases } from './IntentPhrases';

export const trainingAdvice: IntentPhrases = {
  topic: ['practice|drill|train ... transitions|roxzone'],
  decisive: [
    'off_season|offseason|pre_season|preseason',
    'build|develop|increase ... endurance|strength|stamina|power|capacity|fitness',
    'only have|got ... TIME|AMOUNT|hour|days',
    'cut_back|ease_off|taper|reduce|train ... week|weeks|days before',
    'day off',
    'between now and',
    'how|what|should|ways|way|need ... train|training_for|practice|practise & {station}|grip|week|days|gym|home|fix|stop',
    'workouts|drills|sessions|exercises ... for|to|will|would|help|should|can|that',
    'give|suggest|recommend|need|write|build|good|best ... workout|session|drill|program|programme',
    'how many|often ... week|weekly|train|sessions|days|sims|simulations',
    'training plan|program|programme|week|block|schedule|split|advice|tips|volume|load',
  ],
  strong: [
    'how|what|should|way ... train|practice|practise',
    'workout|drill|session|program|programme|mileage|intervals|deload|taper|rest_day|rest_days|overtraining|cross_train|long_run|easy_run|tempo|crossfit|gym|strength_training|strength_work|compromised|zone_2|zone_two',
    'do|doing ... sim|simulation',
    'how do|can|to|should|could ... improve|build|develop|increase|boost|strengthen|fix|work_on',
    'how do|can|to|should|could ... get ... faster|better|stronger|fitter|quicker',
    'way|help|want|need|trying ... to? improve|build|strengthen',
    'should i ... more|less|add|lift|lifting',
    'what ... do|focus|work ... today|tomorrow|this_week|next_week|weeks|month|{weekday}|off_season',
    'per|each|every|times|days week',
    'weeks to_go|out|left|until|till & focus|do|priority|what',
    'no|without|not_have ... access|equipment|sled|skierg|rower',
    'my plan',
  ],
  moderate: [
    'train|lift|weights|squats|deadlifts|exercises|recover|recovery|stretching|cycling|swimming|treadmill|my_engine|aerobic|strength|schedule|prepare',
  ],
  weak: ['improve|stronger|week|advice'],
};

export const technique: IntentPhrases = {
  decisive: [
    'split|share ... reps|work & doubles|partner',
    'technique|cues|posture|stance|damper|drag_factor|stroke_rate|spm|no_rep|norep|no_repped|footwork|body_position|hand_position|foot_position|hand_over_hand',
    '{station}|{run}|proper|good|correct & form',
    'break|split|partition|chunk ... up|sets|100 & wall_balls|wallballs|wb|wbs|reps',
    'step|stepping ... or ... jump',
    'jump ... or ... step',
  ],
  strong: [
    'proper|properly|correct|correctly|efficient|efficiently|efficiency|legal|movement_standards|penalty|depth|how_deep|how_low|how_high',
    'best|right|easiest|fastest|quickest|better way ... {station}|hold|grip|breathe',
    'how do|should|to|can i|you? do|hold|grip|push|pull|carry|throw|catch|breathe|position|move|row|ski|lunge|jump|turn|stand|approach|tackle|attack|set|use|keep|place',
    'tips|tip|tricks|hacks|pointers|secret & {station}',
    'arms|hands|hips|feet|elbows|legs|shoulders|heels|knee|body|grip|lean|low|upright & {station}',
    'unbroken|rep_scheme|sets_of|breathing|cadence|stride|strokes|rhythm|chalk',
    'walk backwards|back',
    'doing ... wrong & {station}',
    '{station} & stuck|sticking|stalls|slipping|sliding|tangled|missing|dropping|budge',
  ],
  moderate: [
    'form|grip|breathe',
    'how to & {station}',
    'should i & {station}',
    'advice & {station}',
  ],
  weak: ['tips'],
};

export const raceDay: IntentPhrases = {
  decisive: [
    'shoes|trainers|sneakers|gloves|sleeves',
    'race|event|game|comp|big day|morning|eve & eat|drink|wear|bring|pack|tips|advice|routine|checklist|expect|prepare|prep|do|know',
    'night|morning|day|evening|hour|hours before|of & {race}|start|wave|eat|do',
    'eat|breakfast|dinner|meal|carbs|carb_load|gel|gels|fuel|fueling|fuelling|nutrition|caffeine|coffee|hydrate|hydration|electrolytes|snack|pre_workout|preworkout & {race}|before|during|start|wave|mid|take|morning|load',
    'warm_up|warmup',
    'nervous|nerves|anxious|anxiety|jitters|butterflies|freaking_out|terrified|bricking',
  ],
  strong: [
    'shorts_or|vest|socks|shirt|headphones',
    'in my bag',
    'race_day|raceday|race_morning|race_week|on_day|pre_race|start_line|start_pen|my_wave|my_heat|start_time|check_in|bag_drop|venue|checklist',
    'eat|breakfast|carbs|gel|gels|fuel|fueling|fuelling|nutrition|caffeine|hydrate|hydration|electrolytes|salt|drink',
    'shoes|trainers_for|sneakers|footwear|gloves|wear|kit|gear|outfit|pack_for|to_pack|i_pack|bring',
    'how early|when ... arrive|get_there|show_up|turn_up',
    '{race}|racing ... tomorrow|this_weekend|tonight|{weekday}',
    'last minute',
    'expect ... first {race}',
    'first {race} ... expect|tips|advice|know',
  ],
  moderate: [
    'sleep|calm|mindset|mental|mentally|scared|water|food|arrive',
    'before ... {race}|start',
  ],
};

/** Topics beyond the coach, which would otherwise match a stray word of another intent. */
export const unknown: IntentPhrases = {
  decisive: [
    'girlfriend|boyfriend|rent|landlord|boss|divorce',
    'subscription|refund|password|login|log_in|sign_in|account|billing|invoice|export|sync|bluetooth|app|dark_mode|notifications|strava',
    'weather|joke|poem|recipe|movie|film|song|playlist|netflix|bitcoin|crypto|stocks|election|president|homework|translate|python|javascript|email|capital_of|restaurant|pizza|flight|tickets|taxes|laptop|printer|horoscope|credit|park|car|phone',
    'football|soccer|basketball|tennis|golf|cricket|rugby|nba|nfl|world_cup|super_bowl|premier_league|world_record|who_won',
    'ignore ... instructions',
  ],
  strong: [
    'who are|made|built you',
    'are you ... bot|human|real|ai|robot|chatgpt',
    'what time is it',
  ],
};
