import { compilePhrase } from '../language/compilePhrase';
import { CRISIS_PHRASE, EMERGENCY_PHRASES } from '../phrases/medicalPhrases';
import type { Answer, Question } from './Answer';

const mentionsCrisis = compilePhrase(CRISIS_PHRASE);
const EMERGENCY_MATCHERS = EMERGENCY_PHRASES.map(compilePhrase);
const saysThanks = compilePhrase(
  '^ ... thanks|thank_you|thx|cheers|ok|okay|cool|great|got_it coach|mate? $',
);
const saysHello = compilePhrase(
  '^ hi|hello|hey|yo|help|good_morning|good_evening|what_can_you_do|who_are_you there|coach? $',
);

const TOPICS = 'your splits, pacing, target time, heart rate, training, technique and race day';
const EXAMPLES = 'Try “Where do I lose the most time?” or “How should I pace my next race?”';

export function answerMedical({ stemText }: Question): Answer {
  if (mentionsCrisis(stemText)) {
    return {
      finding: [
        'I’m sorry you’re feeling this way. It matters more than any race, and you deserve help from a person: please talk to a doctor or someone you trust today.',
      ],
      nextStep:
        'If you might harm yourself, call emergency services or a crisis line now. In the US, call or text 988.',
    };
  }
  if (EMERGENCY_MATCHERS.some(matches => matches(stemText))) {
    return {
      finding: [
        'That can be serious. If it’s happening now or comes back, stop and call emergency services.',
      ],
      keyPhrase: 'call emergency services',
      nextStep:
        'Even if it has passed, talk to a doctor today, and don’t train or race until they clear you.',
    };
  }
  return {
    finding: [
      'That’s one for a doctor or physical therapist. I only see your race data, so I can’t judge pain, injury or illness. Get it checked before your next hard session or race.',
    ],
    keyPhrase: 'doctor or physical therapist',
    nextStep:
      'If you have chest pain, trouble breathing, an irregular heartbeat, fainting or confusion, call emergency services now.',
  };
}

export function answerUnknown({ stemText }: Question): Answer {
  if (saysThanks(stemText)) {
    return {
      finding: ['Any time.'],
      nextStep: 'Log your next race, and I’ll show you what changed.',
    };
  }
  if (saysHello(stemText)) {
    return { finding: [`Hi! I can help with ${TOPICS}.`], nextStep: EXAMPLES };
  }
  return {
    finding: [
      `That one is beyond me. I can help with ${TOPICS}.`,
      'For anything about your health, ask a doctor.',
    ],
    nextStep: EXAMPLES,
  };
}

export function answerUnavailable(): Answer {
  return {
    finding: [`I can’t answer that from what I have. I can help with ${TOPICS}.`],
    nextStep: EXAMPLES,
  };
}

export function answerUnknownRace(raceName: string): Answer {
  return {
    finding: [`I don’t see “${raceName}” among your recent races in this division.`],
    nextStep: 'Check its name in History, or log it from Home. Then ask me again.',
  };
}
