import { useState } from 'react';

import { resolveTeamType } from '../../domain/course/division';
import {
  buildPacingPlan,
  getInitialChoices,
  stepTarget,
  type RaceSetupChoices,
} from '../../domain/pacing/raceSetup';
import { listTuningRaces } from '../../domain/pacing/stationFactors';
import { formatDuration } from '../../domain/time/formatDuration';
import { parseValidFinishTime } from '../../domain/time/parseDuration';
import { useAccess } from '../../hooks/useAccess';
import { usePrediction } from '../../hooks/usePrediction';
import { useProfile, useRecords } from '../../hooks/useRecords';

/** Holds the athlete's choices and the plan that they give. The plan keeps the last valid target. */
export function useRaceSetup(requestedTargetSec: number | undefined) {
  const profile = useProfile();
  const races = useRecords(state => state.races);
  const storedPlan = useRecords(state => state.pacingPlan);
  const { tunedPacing } = useAccess();
  const predictedSec = usePrediction().p50Sec;

  const [initialChoices] = useState(() =>
    getInitialChoices({ profile, plan: storedPlan, requestedTargetSec, predictedSec }),
  );
  const [choices, setChoices] = useState(initialChoices);
  const [targetText, setTargetText] = useState(formatDuration(initialChoices.targetSec));

  const teamType = resolveTeamType({ ...choices, sex: profile.sex });
  const tuningRaces = listTuningRaces(races, { division: choices.division, teamType });
  const plan = buildPacingPlan(choices, profile.sex, tunedPacing ? tuningRaces : []);
  const isTargetValid = parseValidFinishTime(targetText) !== null;

  function updateChoices(changes: Partial<RaceSetupChoices>) {
    setChoices(current => ({ ...current, ...changes }));
  }

  function setTarget(targetSec: number) {
    updateChoices({ targetSec });
    setTargetText(formatDuration(targetSec));
  }

  return {
    plan,
    tuningRaceCount: tuningRaces.length,
    isEdited: choices !== initialChoices,
    hasAssignedRound: plan.assignedSegments.includes(true),
    updateChoices,
    targetField: {
      text: targetText,
      isValid: isTargetValid,
      onChangeText(text: string) {
        setTargetText(text);
        updateChoices({ targetSec: parseValidFinishTime(text) ?? choices.targetSec });
      },
      onEndEditing() {
        if (isTargetValid) {
          setTargetText(formatDuration(choices.targetSec));
        }
      },
      onStep: (direction: -1 | 1) => setTarget(stepTarget(choices.targetSec, direction)),
    },
  };
}

export type RaceSetup = ReturnType<typeof useRaceSetup>;
