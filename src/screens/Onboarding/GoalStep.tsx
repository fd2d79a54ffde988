import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { KindTotals } from '../../components/KindTotals';
import { RaceGoalFields } from '../../components/profile/RaceGoalFields';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TimelineBar } from '../../components/TimelineBar';
import { COURSE, sumByKind } from '../../domain/course/course';
import { getCohortSex } from '../../domain/course/division';
import { getItem } from '../../domain/getItem';
import { buildSegmentTargets } from '../../domain/pacing/buildSegmentTargets';
import { getFinishDistribution } from '../../domain/population/finishTimes';
import { formatDuration } from '../../domain/time/formatDuration';
import { getAgeYears } from '../../domain/time/localDate';
import { parseValidFinishTime } from '../../domain/time/parseDuration';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { useToday } from '../../hooks/useToday';

/** Shows how the typed target divides, or the age group's typical finish until there is one. */
function TargetPreview({ control }: ProfileFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [athleteSex, birthYear, division, teamType, targetText] = useWatch({
    control,
    name: ['sex', 'birthYear', 'division', 'teamType', 'targetSec'],
  });
  if (athleteSex === null) {
    return null;
  }
  const sex = getCohortSex({ division, teamType, sex: athleteSex });
  const ageYears = getAgeYears(Number(birthYear), today);
  const typedTargetSec = parseValidFinishTime(targetText);
  const targetSec =
    typedTargetSec ?? Math.round(getFinishDistribution({ division, sex, ageYears }).p50Sec);
  const targetsSec = buildSegmentTargets({ division, sex, targetSec });

  return (
    <Card gap="md">
      <Column>
        <Text variant="label" color="secondaryText">
          {t(typedTargetSec === null ? 'onboarding.goal.typicalFinish' : 'onboarding.goal.target')}
        </Text>
        <Text variant="title" color="time" isNumeric>
          {formatDuration(targetSec)}
        </Text>
      </Column>
      <TimelineBar
        height={14}
        parts={COURSE.map(({ index, kind }) => ({
          color: kind,
          weight: getItem(targetsSec, index),
        }))}
      />
      <KindTotals totalsSec={sumByKind(targetsSec)} />
    </Card>
  );
}

export function GoalStep({ control }: ProfileFieldProps) {
  return (
    <Column gap="margin">
      <RaceGoalFields control={control} />
      <TargetPreview control={control} />
    </Column>
  );
}
