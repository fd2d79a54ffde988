import { buildRaces } from '../../../dev/samples/sampleRecords';
import { classifyQuestion } from '../../domain/coach/classifyQuestion';
import { listSuggestions } from './listSuggestions';

function listSuggestedIntents(raceCount: number, targetSec: number | null) {
  const suggestions = listSuggestions({ races: buildRaces(raceCount), targetSec, messages: [] });
  return suggestions.map(question => classifyQuestion(question).intent);
}

describe('listSuggestions', () => {
  it('suggests questions that the engine understands as intended', () => {
    expect(listSuggestedIntents(2, 5400)).toEqual([
      'weakest_segments',
      'run_fatigue',
      'target_feasibility',
      'pacing',
      'race_comparison',
      'training_advice',
      'benchmark',
      'technique',
      'race_day',
    ]);
  });

  it('suggests nothing that needs a race to an athlete without one', () => {
    expect(listSuggestedIntents(0, null)).toEqual([
      'target_feasibility',
      'pacing',
      'training_advice',
      'technique',
      'race_day',
    ]);
  });
});
