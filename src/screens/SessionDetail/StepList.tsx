import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import type { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { PICTOGRAMS } from '../../components/pictograms';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Activity, Session, SessionStep } from '../../domain/schemas/session';
import { findStoredPlan } from '../../domain/training/planQueries';
import { getPlannedMinutes, isStation } from '../../domain/training/sessionQueries';
import { useProfile, useRecords } from '../../hooks/useRecords';
import {
  formatMinutes,
  getActivityLabel,
  getStepAmount,
  getStepIntensity,
} from '../../locales/sessionText';
import type { ColorName } from '../../theme';

function getAppearance(activity: Activity): { icon: Icon; color: ColorName } {
  switch (activity) {
    case 'warm_up':
      return { icon: Flame, color: 'secondaryText' };
    case 'cool_down':
      return { icon: Wind, color: 'secondaryText' };
    case 'rest':
      return { icon: Pause, color: 'secondaryText' };
    case 'jog':
      return { icon: PICTOGRAMS.run, color: 'secondaryText' };
    case 'entry_run':
    case 'exit_run':
      return { icon: PICTOGRAMS.transition, color: 'transition' };
    case 'squat':
    case 'deadlift':
      return { icon: Dumbbell, color: 'station' };
    default:
      return isStation(activity)
        ? { icon: PICTOGRAMS[activity], color: 'station' }
        : { icon: PICTOGRAMS.run, color: 'run' };
  }
}

function StepRow({ step }: { step: SessionStep }) {
  const intensity = getStepIntensity(step, useProfile().units);
  return (
    <Row accessible gap="md">
      <IconCircle {...getAppearance(step.activity)} size={36} />
      <Column fill>
        <Text weight="medium">{getActivityLabel(step.activity)}</Text>
        {intensity !== null && (
          <Text variant="secondary" color="secondaryText">
            {intensity}
          </Text>
        )}
      </Column>
      <Text variant="headline">{getStepAmount(step)}</Text>
    </Row>
  );
}

export function StepList({ session }: { session: Session }) {
  const { t } = useTranslation();
  const basis = useRecords(state => findStoredPlan(state.trainingPlans)?.athlete.basis);
  const hasPace = session.steps.some(block => block.steps.some(step => step.paceSecPerKm !== null));
  return (
    <>
      <SectionHeader
        title={t('plan.detail.steps')}
        detail={formatMinutes(getPlannedMinutes(session))}
      />
      {session.steps.map(({ repeatCount, steps }, blockIndex) => (
        <Card key={blockIndex} gap="md">
          {repeatCount > 1 && (
            <Text variant="label" color="action">
              {t('plan.detail.repeats', { count: repeatCount })}
            </Text>
          )}
          {steps.map((step, stepIndex) => (
            <StepRow key={stepIndex} step={step} />
          ))}
        </Card>
      ))}
      {basis && hasPace && session.status === 'planned' && (
        <Text variant="caption" color="secondaryText" align="center">
          {t(`plan.detail.paceBasis.${basis}`)}
        </Text>
      )}
    </>
  );
}
