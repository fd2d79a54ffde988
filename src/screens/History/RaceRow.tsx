import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { PICTOGRAMS } from '../../components/pictograms';
import { RaceStatusBadges } from '../../components/RaceStatusBadges';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isEligibleRace } from '../../domain/analysis/eligibleRaces';
import type { Race } from '../../domain/schemas/race';
import { formatDuration } from '../../domain/time/formatDuration';
import { useIsCompact } from '../../hooks/useIsCompact';
import { formatDate } from '../../locales/format';
import { getCategoryLabel, getRaceName } from '../../locales/labels';
import { spacing } from '../../theme';

interface RaceRowProps {
  race: Race;
  isPersonalBest: boolean;
}

export const RaceRow = memo(function RaceRow({ race, isPersonalBest }: RaceRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <Card
      onPress={() => navigation.navigate('RaceDetail', { raceId: race.id })}
      style={styles.card}
    >
      <Row gap="md">
        {!isCompact && (
          <IconCircle
            icon={isPersonalBest ? Trophy : PICTOGRAMS.run}
            color={isEligibleRace(race) ? 'action' : 'secondaryText'}
          />
        )}
        <Column fill>
          <Text weight="medium" numberOfLines={2}>
            {getRaceName(race)}
          </Text>
          <Row wrap style={styles.result}>
            <Text variant="figure" color="time" isNumeric>
              {formatDuration(race.totalSec)}
            </Text>
            {isPersonalBest && <Badge label={t('history.personalBestBadge')} />}
            <RaceStatusBadges race={race} />
          </Row>
        </Column>
        <Column align="flex-end">
          <Text variant="caption" color="secondaryText">
            {formatDate(race.date, 'date')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {getCategoryLabel(race)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.gap, paddingVertical: spacing.md },
  result: { columnGap: spacing.sm, rowGap: spacing.xs },
});
