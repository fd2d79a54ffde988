import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDuration, formatSign, formatSignedDuration } from '../../domain/time/formatDuration';
import {
  getDeltaSec,
  getProjectedFinishSec,
  isOver,
  isProjectionEarly,
} from '../../domain/timer/readings';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { LiveFigure } from './LiveFigure';
import { useActivity, type ActivitySource } from './useActivity';
import { useIsShortScreen } from './useIsShortScreen';

/** A larger delta is shown in minutes, since four digits do not fit beside the projection. */
const MAX_DELTA_IN_SECONDS = 999;

function ProjectedFinish({ source }: { source: ActivitySource }) {
  const { t } = useTranslation();
  const projectedSec = useActivity(source, ({ program, timer }) =>
    isOver(timer) ? null : Math.round(getProjectedFinishSec(program, timer) ?? 0),
  );
  const isEarly = useActivity(source, ({ program, timer }) => isProjectionEarly(program, timer));
  if (projectedSec === null) {
    return null;
  }
  return (
    <Column accessible align="flex-end">
      <Text variant="label" color="softText" maxFontSizeMultiplier={1.1}>
        {t(isEarly ? 'liveRace.delta.earlyEstimate' : 'liveRace.delta.projected')}
      </Text>
      <Text variant="metric" color={isEarly ? 'softText' : 'text'} isNumeric>
        {formatDuration(projectedSec)}
      </Text>
    </Column>
  );
}

/** The gap to the plan and the projected finish. Renders nothing for an activity without targets. */
export function DeltaCard({ source }: { source: ActivitySource }) {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const deltaSec = useActivity(source, ({ program, timer }) => {
    const exactSec = getDeltaSec(program, timer);
    return exactSec && Math.round(exactSec);
  });
  if (deltaSec === null) {
    return null;
  }

  const accent = deltaSec > 0 ? 'alert' : 'action';
  const direction = deltaSec > 0 ? 'behind' : 'ahead';
  const isInSeconds = Math.abs(deltaSec) <= MAX_DELTA_IN_SECONDS;
  const fontSize = isShort ? 42 : 60;
  return (
    <Card accent={accent} style={isShort && styles.short}>
      <Row gap="sm">
        <Column accessible fill>
          <Row gap="xs" align="baseline">
            <LiveFigure
              testID="delta"
              fontSize={fontSize * (isInSeconds ? 1 : 0.75)}
              color={accent}
            >
              {isInSeconds
                ? formatSign(deltaSec) + Math.abs(deltaSec)
                : formatSignedDuration(deltaSec)}
            </LiveFigure>
            {isInSeconds && (
              <LiveFigure fontSize={fontSize / 2} color={accent}>
                {t('liveRace.delta.seconds')}
              </LiveFigure>
            )}
          </Row>
          <Text variant="headline" color={accent}>
            {t(`liveRace.delta.${deltaSec === 0 ? 'onTarget' : direction}`)}
          </Text>
        </Column>
        <ProjectedFinish source={source} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  short: { paddingVertical: spacing.sm },
});
