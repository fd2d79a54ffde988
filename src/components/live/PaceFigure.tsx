import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../domain/time/formatDuration';
import type { Activity } from '../../domain/timer/activity';
import {
  getCurrentStep,
  getLastRunPaceSecPerKm,
  getPaceSecPerKm,
} from '../../domain/timer/readings';
import { convertPace, getDistanceUnit } from '../../domain/units/units';
import { useProfile } from '../../hooks/useRecords';
import { Column } from '../Stack';
import { Text } from '../Text';
import { LiveFigure } from './LiveFigure';
import { useActivity, type ActivitySource } from './useActivity';
import { useIsShortScreen } from './useIsShortScreen';

function getLivePaceSecPerKm({ program, timer }: Activity): number | null {
  return getCurrentStep(program, timer).kind === 'run' ? getPaceSecPerKm(timer) : null;
}

/** The live pace on a run. Without one, as indoors, a race shows the pace of its last run. */
export function PaceFigure({ source }: { source: ActivitySource }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const livePace = useActivity(source, activity => {
    const paceSecPerKm = getLivePaceSecPerKm(activity);
    return paceSecPerKm && Math.round(convertPace(paceSecPerKm, units));
  });
  const lastRunPace = useActivity(source, ({ program, timer }) => {
    const paceSecPerKm = getLastRunPaceSecPerKm(program, timer);
    return paceSecPerKm && Math.round(convertPace(paceSecPerKm, units));
  });
  const pace = livePace ?? lastRunPace;
  const labelKey = livePace === null && lastRunPace !== null ? 'lastRun' : 'current';
  return (
    <Column accessible>
      <LiveFigure testID="pace" fontSize={useIsShortScreen() ? 30 : 40} color="run">
        {pace === null ? t('common.noValue') : formatDuration(pace)}
      </LiveFigure>
      <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1.1}>
        {t(`liveRace.pace.${labelKey}`, { unit: getDistanceUnit(units) })}
      </Text>
    </Column>
  );
}
