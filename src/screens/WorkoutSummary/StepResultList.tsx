import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getStepStyle } from '../../components/live/stepStyle';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/time/formatDuration';
import type { Activity } from '../../domain/timer/activity';
import {
  getAveragePaceSecPerKm,
  listStepResults,
  type StepResult,
} from '../../domain/workout/stepResults';
import { useProfile } from '../../hooks/useRecords';
import { formatDistance, formatPace, joinDetails } from '../../locales/format';

function StepResultRow({ result }: { result: StepResult }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { step, durationSec, distanceM, heartRateBpm } = result;
  const { icon, color } = getStepStyle(step);
  const paceSecPerKm = getAveragePaceSecPerKm([result]);
  const details = joinDetails(
    step.kind === 'station' && step.detail,
    distanceM !== null && formatDistance(distanceM, units),
    paceSecPerKm !== null && formatPace(paceSecPerKm, units),
    heartRateBpm !== null && t('common.units.bpm', { value: heartRateBpm }),
  );
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={step.label}
      subtitle={details === '' ? undefined : details}
      trailing={
        <Text weight="semibold" isNumeric>
          {formatDuration(durationSec)}
        </Text>
      }
    />
  );
}

export function StepResultList({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('workout.summary.steps')}>
      {listStepResults(activity).map((result, stepIndex) => (
        <StepResultRow key={stepIndex} result={result} />
      ))}
    </ListGroup>
  );
}
