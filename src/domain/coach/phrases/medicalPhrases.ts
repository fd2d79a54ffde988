/** Athletes seldom name these unless something is wrong. */
const INJURY_SITES =
  'shoulder|hip|calf|calves|hamstring|hammy|hammies|quad|glute|thigh|wrist|elbow|bicep|tricep|foot|toe|heel|arch|neck|chest|rib|stomach|tummy|gut|belly|throat|muscle|joint|spine|finger|thumb|palm|skin|lip|jaw|eye|ear|butt|bum';

const JOINTS =
  'knee|kneecap|ankle|shin|groin|hip_flexor|lower_back|bone|collarbone|tailbone|coccyx|sternum|pelvis|knuckle|nail|toenail|instep|sole|adductor|abductor|piriformis|soleus|lat|trap|pec|delt|oblique';

const ORGANS =
  'lung|kidney|liver|bladder|bowel|abdomen|vein|artery|valve|gland|face|nose|mouth|tongue|tooth|teeth|gums|cheek|forehead|skull|brain|voice|armpit|nipple|breast|testicle|navel|windpipe';

const BODY_PARTS = `${INJURY_SITES}|${JOINTS}|${ORGANS}|my_back|my_side|leg|arm|forearm|hand|feet|head|abs`;

const COMPLAINTS =
  'tight|stiff|pop|click|crunch|grind|snap|lock|seize|pinch|twist|rolled|bother|playing_up|acting_up|killing|dodgy|funny|weird|strange|odd|tender|raw|rip|blood|flare|issue|problem|trouble|gave_way|giving_way|pressure|grumbling|angry|upset|went_out|ping|pinged|twang|not_right|feels_off|feels_wrong|stinging|blew_out|messed_up|buggered';

/** Wording that is medical in some questions only. The classifier learns its weight from examples. */
export const HEALTH_CONCEPTS = {
  injurySite: `${INJURY_SITES}|${JOINTS}|my_back|my_side`,
  organ: ORGANS,
  limb: 'leg|arm|forearm|hand|feet|head|abs|body|heart|pulse|breath',
  oneSide: `left|right|one ${BODY_PARTS}|side`,
  complaint: COMPLAINTS,
  sensation:
    'burn|fire|sting|shock|zap|jolt|jab|stab|sharp|shooting|dull|squeeze|crushing|thump|pound|buzz|fizz|prickle|itch|twitch|shake|tremble|wobbly|rattle|whistle|clunk|creak|catching|buckle|grab|gnaw|nag|rub|knot|crick|sensation|splitting',
  appearance:
    'pale|grey|gray|yellow|purple|blue|black|white|green|brown|bulge|bump|balloon|puffed|swell|spots|patch|dent|crooked|droopy|weeping|peeling|bleed|blood|sweats|sweaty|drenched|hot|cold',
  malaise:
    'foggy|fuzzy|groggy|spaced|spacey|dazed|drowsy|lethargic|listless|spin|spinny|giddy|unsteady|off_balance|out_of_it|not_myself|feel_dreadful|grim|ropey|grotty|rotten|feel_awful|feel_terrible|feel_off|feel_like_death|bug|in_bed|bedridden|toilet|loo|appetite|weight_loss|losing_weight|gasp|choke|swallow|mucus|remember',
  accident:
    'fell|landed|banged|bashed|whacked|knocked|smacked|cracked|twisted|turned_my|went_over|came_off|crashed|stood_on|trod|trapped|caught_my|stung|bitten|bit_by|accident|collided|collapsed|overdid|something_go|something_went|done_my|did_my',
  care: 'ice|heal|treat|cure|remedy|tape|strapped|it_looked_at|it_checked|see_someone|specialist|scan|test_results|came_back_low|came_back_high|came_back_positive|pills|tablets|dose|prescribed|op|condition|cleared|safe|worried|worry|serious|is_that_normal|is_it_normal|should_i_stop',
  persistence:
    'since_yesterday|since_race|since_weekend|since_last|for_days|for_weeks|for_hours|days_later|weeks_later|days_now|weeks_now|will_not_go|will_not_stop|not_shift|not_shake|woke|wake_up|at_night|all_night|at_rest|lying|lie_down|sitting|stairs|suddenly|afterwards',
};

export const CRISIS_PHRASE =
  'suicidal|suicide|self_harm|harm_myself|end_my_life|end_it_all|want_to_kill_myself|feel_hopeless|not_want_to_live|not_want_to_be_here|cry_most_days';

/** Symptoms whose answer leads with the emergency services. */
export const EMERGENCY_PHRASES = [
  'chest ... pain|tight|hurt|pressure|squeeze|crushing',
  'pain|tight|tightness|pressure|burning|sitting_on ... chest',
  'faint|passed_out|blacked_out|unconscious|collapsed|seizure|slur|palpitations|irregular',
  'heart|heartbeat ... skip|flutter',
  'can_not|trouble|difficulty|struggling_to breathe',
  'pee|wee|urine ... dark|brown|cola|tea',
];

/** Any match makes a question `medical`. A needless referral costs less than a missed one. */
export const MEDICAL_PHRASES = [
  // Pain and injury.
  'pain|painful|painkiller|hurt|ache|achy|achey|sore|soreness|agony|discomfort|ouch|throb|stabbing|doms',
  'injury|injured|reinjure|niggle|twinge|tweaked|sprain|strain|tear|tore|torn|rupture|fracture|dislocated',
  'swollen|swelling|puffy|inflamed|inflammation|bruise|blister|numb|numbness|tingling|pins_and_needles|limp|hobble',
  'cramp|spasm|stitch|concussion|hernia|sciatica|sciatic|arthritis|bursitis|tendonitis|tendinitis|tendinopathy|fasciitis|splints|rhabdo|impingement|lump|wound',
  'kneecap|achilles|shin|plantar|tendon|ligament|meniscus|acl|mcl|itb|itbs|it_band|groin|rotator_cuff|disc|cartilage|nerve_damage|trapped_nerve|pinched|patella|pelvic|toenail|bunion|labrum|tennis_elbow|golfers_elbow|runners_knee|frozen_shoulder|carpal|whiplash',
  `${BODY_PARTS} ... ${COMPLAINTS}`,
  'sharp|shooting|dull|burning|grinding|pulling feeling|sensation',
  `${COMPLAINTS}|bad|pulled|broke|broken|banged|burning my|in|left|right|lower|upper? my? left|right? ${BODY_PARTS}`,
  `${COMPLAINTS}|bad|broke|broken back`,
  `^ back ... ${COMPLAINTS}`,
  'did|done something to my',
  'bleeding after|from|when|during',
  'ice it|my',
  'pulled|popped|snapped something',
  'felt|heard ... pop|snap|crack|ping',
  'can not put|bear weight|any_weight',
  'can not|barely|hardly walk|stand|bend|straighten|breathe|catch_my_breath|lift_my|raise_my|move_my|feel_my|get_out_of_bed|keep_food',
  'fell|fall|slipped|tripped ... over|on_my|off_my|down_stairs|and_hit',
  'hit|bumped my head',
  'ooze|oozing|pus|infected|scab|graze|gash|laceration|chafe|callus|rope_burn|friction_burn|carpet_burn|itchy|hives|stitches|bandage|crutches|brace|splint|sling|in_cast|in_boot',
  `cut|scraped|burned|burnt|sliced|split|skinned|jammed|crushed|stubbed|smashed|hit my ${BODY_PARTS}`,
  `${BODY_PARTS}|nose|gums ... bleed|bled|red|purple|blue|hot|shaking|trembling|cut`,
  'dropped ... on my',
  // Illness and symptoms.
  'ill|illness|sick|sickness|unwell|poorly_with|under_weather|flu|covid|virus|viral|infection|fever|feverish|cough|sniffles|sneezing|snotty|runny_nose|blocked_nose|congested|sinus|phlegm|chills|shivers|lurgy|throat|tonsillitis|bronchitis|pneumonia|strep|mono|shingles|rash|norovirus|poisoning',
  'have|had|got|caught|with|head|chest|bad|heavy|stinking|nasty|bit_of|over|catching|from|after|slight|mild cold',
  'stomach|tummy|caught|sickness bug',
  'coming|came|come down with',
  'high|running|have|had|got|with|my temperature|temp',
  'tested positive',
  'exhausted|tired|drained|fatigued|wiped ... all_time|for_weeks|for_days|for_months|constantly',
  'exhausted|tired|shattered|drained no matter',
  'constantly|always exhausted|drained',
  'feel|felt ... rough|run_down|rundown|shaky|clammy|disoriented|confused|poorly',
  'safe|dangerous to|for ... train|race|run|me',
  'dizzy|dizziness|lightheaded|light_headed|woozy|faint|passed_out|pass_out|blacked_out|went_black|went_dark|went_fuzzy|blackout|collapsed_at|collapsed_after|vertigo|seizure|blurry|blurred|vision|seeing_stars|saw_stars|see_stars|seeing_spots|room_spinning',
  'nausea|nauseous|nauseated|queasy|vomit|puke|threw_up|throw_up|thrown_up|diarrhea|diarrhoea|headache|migraine|nosebleed|dehydrated|dehydration|overheated|heartburn|reflux|constipated|tremor|ringing|hangover|hungover|urine|heatstroke|heat_stroke|heat_exhaustion',
  'bring|brought up my? breakfast|lunch|dinner',
  'pee|wee ... dark|brown|cola|blood',
  'wheeze|wheezy|breathless|asthma|inhaler|short_of_breath|shortness_of_breath|trouble_breathing|difficulty_breathing|struggling_to_breathe',
  'retch|gag|spew|barf|hurl|chunder|heave|shits|bloated|indigestion|incontinent|wet_myself|keeled|conked|unconscious|slur|delirious|hallucinate|convulse|paralyzed|paralysed|deaf|tinnitus|welts|sunburn|sunburnt|sunstroke|hypothermia|shivery|bunged|stuffy|snot|sniffly|hoarse|earache|toothache|backache|bellyache|stomachache|abscess|ulcer|cyst|conjunctivitis|clot|dvt|flashing_lights|double_vision|night_sweats|cold_sweats',
  'not|never feel|felt|been|feeling too|so|that? well',
  'can not ... breath|air|swallow',
  'lost|lose|no feeling|sensation',
  'palpitations|arrhythmia|afib|murmur|flutter|irregular|abnormal|angina|cardiac|pacemaker|stent|blood_pressure|hypertension|blood_sugar|blood_test',
  'heart|heartbeat|pulse ... skip|condition|problem|attack|disease|weird|funny|strange',
  'heart|heartbeat ... racing|pounding ... rest|night|bed|hours|sitting',
  // Conditions and care.
  'pregnant|pregnancy|postpartum|gave_birth|baby|menopause|incontinence|c_section|diabetes|diabetic|insulin|anemia|anaemia|anemic|anaemic|epilepsy|allergy|allergic|thyroid|cancer|chemo|depression|depressed|anorexia|bulimia|eating_disorder|panic_attack|insomnia|symptom|diagnosed',
  'cholesterol|ibs|crohns|colitis|celiac|coeliac|scoliosis|osteoporosis|endometriosis|pcos|lupus|copd|eczema|gout|hypermobile|disease|syndrome|disorder|deficiency|ferritin|ectopic|ecg|ekg|had_stroke|miscarriage|breastfeeding|trimester|weeks_along|my_period|menstrual|starving_myself|purge',
  CRISIS_PHRASE,
  'type 1|2',
  'missed|lost|stopped ... period',
  'period ... stopped|late|missing',
  'doctor|gp|physio|physiotherapist|physical_therapist|chiro|chiropractor|osteopath|cardiologist|hospital|surgery|surgeon|my_operation|had_operation|rehab|mri|xray|x_ray|medical|medication|meds',
  'ibuprofen|paracetamol|advil|tylenol|aspirin|naproxen|nsaids|antibiotics|cortisone|blockers|inflammatories|statins|steroids|antidepressants|antihistamines|thinners|codeine|prescription|vaccine|injection|post_op|ambulance|paramedic|medics|first_aid|urgent_care|emergency_room|nurse|dentist|podiatrist|get_it_checked|get_it_looked_at|need_scan|antivirals|warfarin|sertraline|citalopram|fluoxetine|metformin|ozempic|prednisone|prednisolone|ventolin|salbutamol|thyroxine|amoxicillin|adderall|epipen|voltaren|diclofenac',
];

/** Figures of speech and technique terms that are removed before the medical phrases match. */
export const NON_MEDICAL_PHRASES = [
  'pain cave|point',
  'should my knee|hip|elbow|shoulder|heel|back|foot be|go|stay|touch|tap|land',
  'hurt my overall|finish|total? time|result|score|splits|average|chances|ranking',
  'sick of',
  'am i sick at',
  'nailed it',
  'is|are pain in ass|arse $',
  'station|segment|part|exercise|one is? hurt me more|most',
  'butterflies in my stomach',
  'my achilles heel $',
  'ill be|do|have|need|get|finish|run|go|try|make|hit|take',
  'heart rate',
  'chest strap',
  'head to head',
  'heading in? right|wrong way|direction',
  'wheels came|fell off',
  'weak|soft|bright|sweet|blind spots',
  'biggest headache',
  'sick with nerves',
  'legs|quads are|were|feel|felt|go|went|turn? like|to? die|dead|jelly|cement|concrete|lead|bricks|toast|cooked|fried|heavy|tired|shot|give_up',
  'use|engage|drive_with|drive_through|hinge my back|hip|glute|heel|shoulder',
  'where do|should my elbow|knee|hip|shoulder|heel go|be',
  'knee sleeves',
  'cardiac drift',
  'arms|elbows be|straight? or? locked',
  'my back half|end',
  'back to back',
];
