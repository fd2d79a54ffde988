/** Athletes seldom name these unless something is wrong. */
const INJURY_SITES =
  'back|shoulder|hip|calf|calves|hamstring|hammy|hammies|quad|glute|thigh|wrist|elbow|bicep|tricep|foot|toe|heel|arch|neck|chest|rib|stomach|tummy|gut|belly|throat|muscle|joint|spine|finger|thumb|palm|skin|lip|jaw|eye|ear|butt|bum';

const BODY_PARTS = `${INJURY_SITES}|leg|arm|forearm|hand|feet|head|abs`;

const COMPLAINTS =
  'tight|stiff|pop|click|crunch|grind|snap|lock|seize|pinch|twist|rolled|bother|playing_up|acting_up|killing|dodgy|funny|weird|strange|odd|tender|raw|rip|blood|flare|issue|problem|trouble|gave_way|giving_way|pressure|grumbling|angry|upset|wrecked|went_out|ping|pinged|twang|not_right|feels_off|feels_wrong|stinging|blew_out|messed_up|buggered|screaming';

/** Any match makes a question `medical`. A needless referral costs less than a missed one. */
export const MEDICAL_PHRASES = [
  // Pain and injury.
  'pain|painful|painkiller|hurt|ache|achy|achey|sore|soreness|agony|discomfort|ouch|throb|stabbing|doms',
  'injury|injured|reinjure|niggle|twinge|tweaked|sprain|strain|tear|tore|torn|rupture|fracture|dislocated',
  'swollen|swelling|puffy|inflamed|inflammation|bruise|blister|numb|numbness|tingling|pins_and_needles|limp|hobble',
  'cramp|spasm|stitch|concussion|hernia|sciatica|arthritis|bursitis|tendonitis|tendinitis|tendinopathy|fasciitis|splints|rhabdo|impingement|lump|wound',
  'knee|kneecap|ankle|achilles|shin|plantar|tendon|ligament|meniscus|acl|mcl|itb|itbs|it_band|groin|rotator_cuff|disc|cartilage|nerve_damage|trapped_nerve|pinched|patella|pelvic|bone|toenail|hip_flexor|lower_back',
  `my|left|right left|right|upper? ${INJURY_SITES}`,
  `${BODY_PARTS} ... ${COMPLAINTS}`,
  'sharp|shooting|dull|burning|grinding|pulling feeling|sensation',
  `${COMPLAINTS}|bad|pulled|broke|broken|banged|burning my|in|left|right|lower|upper? my? left|right? ${BODY_PARTS}`,
  'did|done something to my',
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
  'constantly|always exhausted|drained',
  'feel|felt ... rough|run_down|rundown|shaky|clammy|disoriented|confused|poorly',
  'safe|dangerous to|for ... train|race|run|me',
  'dizzy|dizziness|lightheaded|light_headed|woozy|faint|passed_out|pass_out|blacked_out|went_black|went_dark|went_fuzzy|blackout|collapsed_at|collapsed_after|vertigo|seizure|blurry|blurred|vision|seeing_stars|saw_stars|see_stars|seeing_spots|room_spinning',
  'nausea|nauseous|nauseated|queasy|vomit|puke|threw_up|throw_up|thrown_up|diarrhea|diarrhoea|headache|migraine|nosebleed|dehydrated|dehydration|overheated|heartburn|reflux|constipated|tremor|ringing|hangover|hungover|urine|heatstroke|heat_stroke|heat_exhaustion',
  'pee|wee ... dark|brown|cola|blood',
  'wheeze|wheezy|breathless|asthma|inhaler|short_of_breath|shortness_of_breath|trouble_breathing|difficulty_breathing|struggling_to_breathe',
  'palpitations|arrhythmia|afib|murmur|flutter|irregular|angina|cardiac|pacemaker|stent|blood_pressure|hypertension|blood_sugar|blood_test',
  'heart|heartbeat|pulse ... skip|condition|problem|attack|disease|weird|funny|strange',
  'heart|heartbeat ... racing|pounding ... rest|night|bed|hours|sitting',
  // Conditions and care.
  'pregnant|pregnancy|postpartum|gave_birth|baby|menopause|incontinence|c_section|diabetes|diabetic|insulin|anemia|anaemia|anemic|anaemic|epilepsy|allergy|allergic|thyroid|cancer|chemo|depression|depressed|anorexia|bulimia|eating_disorder|panic_attack|insomnia|symptom|diagnosed',
  'missed|lost|stopped ... period',
  'period ... stopped|late|missing',
  'doctor|gp|physio|physiotherapist|physical_therapist|chiro|chiropractor|osteopath|cardiologist|hospital|surgery|surgeon|my_operation|had_operation|rehab|mri|xray|x_ray|medical|medication|meds',
  'ibuprofen|paracetamol|advil|tylenol|aspirin|naproxen|nsaids|antibiotics|cortisone|blockers|inflammatories',
];

/** Figures of speech and technique terms that are removed before the medical phrases match. */
export const NON_MEDICAL_PHRASES = [
  'pain cave|point',
  'hurt my overall|finish|total? time|result|score|splits|average|chances|ranking',
  'sick of',
  'my achilles heel $',
  'station|segment|part|exercise is? hurt me most',
  'ill be|do|have|need|get|finish|run|go|try|make|hit|take',
  'knee touch|tap|down|drive|to_floor|to_ground|have_to_touch|need_to_touch|has_to_touch',
  'below|past|to|bend|onto|on_one my? knee',
  'heart rate',
  'should my back|shoulder|hip|elbow|foot|heel|chest|knee be|go|stay|touch',
  'cardiac drift',
  'knee sleeves',
  'arms|elbows be|straight? or? locked',
  'use|using|engage|hinge|position|where_should|where_do_i_put|i_keep|across|sandbag_on|bag_on|does|drive_through|drive_with my back|shoulder|hip|glute|elbow|foot|heel|chest',
  'my back half|end',
  'back to back',
];
