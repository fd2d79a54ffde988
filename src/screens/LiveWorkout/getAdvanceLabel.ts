import type { Activity } from '../../domain/timer/activity';
import { getCurrentStep, getStepIndex, isOver } from '../../domain/timer/readings';
import { i18n } from '../../locales/i18n';

export function getAdvanceLabel({ program, timer }: Activity): string {
  if (isOver(timer)) {
    return i18n.t('liveRace.advance.summary');
  }
  if (getStepIndex(timer) === program.steps.length - 1) {
    return i18n.t('liveRace.advance.finish');
  }
  const endsByTap = getCurrentStep(program, timer).end.type === 'tap';
  return i18n.t(endsByTap ? 'workout.controls.stepDone' : 'workout.controls.nextStep');
}
