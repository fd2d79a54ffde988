import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RaceHistory } from '../../domain/analysis/raceHistory';
import { getTrendChangeSec, type TrendPoint } from '../../domain/analysis/trend';
import type { StationCode } from '../../domain/course/course';
import type { TeamType } from '../../domain/course/division';
import { getItem } from '../../domain/getItem';
import type { Race } from '../../domain/schemas/race';
import { formatDuration } from '../../domain/time/formatDuration';
import { describeDelta } from '../../locales/describeDelta';
import { formatDate } from '../../locales/format';
import { getCategoryLabel, getStationLabel } from '../../locales/labels';
import { getDeltaColor, spacing } from '../../theme';
import { CHART_HEIGHT } from './layoutTrendChart';
import { TrendChart } from './TrendChart';
import { TrendMetricPicker } from './TrendMetricPicker';
import { useTrend } from './useTrend';

function ChangeBadge({ points }: { points: readonly TrendPoint[] }) {
  const { t } = useTranslation();
  const changeSec = getTrendChangeSec(points);
  if (changeSec === null) {
    return null;
  }
  const label = t('history.trend.change', {
    change: describeDelta(changeSec),
    date: formatDate(getItem(points, 0).date, 'monthAndYear'),
  });
  return <Badge label={label} color={getDeltaColor(changeSec)} />;
}

interface TrendCardProps {
  races: readonly Race[];
  /** Must have at least one category. */
  history: RaceHistory;
}

/** Charts the most recently raced category of `history`; its other team types can be chosen. */
export function TrendCard({ races, history }: TrendCardProps) {
  const { t } = useTranslation();
  const [teamType, setTeamType] = useState<TeamType | null>(null);
  const [stationCode, setStationCode] = useState<StationCode | null>(null);
  const latestCategory = getItem(history.categories, 0);
  const teamCategories = history.categories.filter(
    ({ division }) => division === latestCategory.division,
  );
  const teamTypes = teamCategories.flatMap(candidate => candidate.teamType ?? []);
  const category =
    teamCategories.find(candidate => candidate.teamType === teamType) ?? latestCategory;
  const trend = useTrend({ races, visibleRaces: history.visibleRaces, category, stationCode });
  const color = stationCode ? 'station' : 'time';

  return (
    <Card gap="sm">
      {teamTypes.length > 1 && (
        <SegmentedControl
          label={t('common.team')}
          options={teamTypes.map(value => ({ value, label: t(`common.teamTypes.${value}`) }))}
          value={category.teamType}
          onChange={setTeamType}
        />
      )}
      <Column gap="xs">
        <Metric
          label={
            stationCode
              ? t('history.trend.stationBest', { station: getStationLabel(stationCode) })
              : t('history.trend.personalBest', { category: getCategoryLabel(category) })
          }
          value={trend.bestSec === null ? t('common.noValue') : formatDuration(trend.bestSec)}
          color={color}
        />
        <Row style={styles.change}>
          <ChangeBadge points={trend.points} />
          {trend.points.length === 1 && (
            <Text variant="caption" color="secondaryText" fill>
              {t(history.lockedCount > 0 ? 'history.trend.lockedPoints' : 'history.trend.onePoint')}
            </Text>
          )}
        </Row>
      </Column>
      {trend.points.length > 0 ? (
        <TrendChart key={stationCode} trend={trend} color={color} />
      ) : (
        <Column justify="center" style={styles.emptyChart}>
          <Text variant="secondary" color="secondaryText" align="center">
            {t(trend.bestSec === null ? 'history.trend.noPoints' : 'history.trend.lockedPoints')}
          </Text>
        </Column>
      )}
      <TrendMetricPicker value={stationCode} onChange={setStationCode} />
    </Card>
  );
}

// Fixed heights keep the picker under the finger when the metric changes.
const styles = StyleSheet.create({
  change: { minHeight: spacing.lg },
  emptyChart: { minHeight: CHART_HEIGHT, paddingHorizontal: spacing.lg },
});
