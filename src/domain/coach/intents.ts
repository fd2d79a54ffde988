export const INTENTS = [
  'weakest_segments',
  'strongest_segments',
  'target_feasibility',
  'pacing',
  'race_comparison',
  'segment_analysis',
  'run_fatigue',
  'heart_rate',
  'transitions',
  'trend',
  'benchmark',
  'training_advice',
  'technique',
  'race_day',
  'medical',
  'unknown',
] as const;
export type Intent = (typeof INTENTS)[number];
