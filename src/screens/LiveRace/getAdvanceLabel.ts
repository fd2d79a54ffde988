import type { Activity } from '../../domain/timer/activity';
import { getCurrentStep, getStepIndex, isOver } from '../../domain/timer/readings';
import { i18n } from '../../locales/i18n';

/** Names what the athlete does at the moment of the next press. */
export function getAdvanceLabel({ program, timer }: Activity): string {
  if (isOver(timer)) {
    return i18n.t('liveRace.advance.summary');
  }
  const step = getCurrentStep(program, timer);
  const nextStep = program.steps[getStepIndex(timer) + 1];
  if (nextStep === undefined) {
    return i18n.t('liveRace.advance.finish');
  }
  if (step.kind === 'unassigned') {
    return i18n.t('liveRace.advance.takeOver');
  }
  switch (nextStep.kind) {
    case 'unassigned':
      return i18n.t('liveRace.advance.handOver');
    case 'transition':
      return i18n.t(`liveRace.advance.${step.kind === 'run' ? 'enterZone' : 'stationDone'}`);
    case 'run':
      return i18n.t('liveRace.advance.startRun');
    default:
      return i18n.t('liveRace.advance.start', { step: nextStep.label.toLowerCase() });
  }
}
