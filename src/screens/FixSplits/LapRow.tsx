import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { getSegmentPictogram } from '../../components/pictograms';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isValidSegmentDuration } from '../../domain/course/limits';
import type { Lap } from '../../domain/liveRace/fixSplits';
import type { Segment } from '../../domain/schemas/race';
import { formatDuration } from '../../domain/time/formatDuration';
import { getLapLabel } from './getLapLabel';

interface LapRowProps {
  lap: Lap;
  /** The segment that holds the lap. */
  segment: Segment;
  onPress: () => void;
}

export function LapRow({ lap, segment, onPress }: LapRowProps) {
  const { t } = useTranslation();
  const title = getLapLabel(lap);
  if (lap.durationSec === null) {
    return <ListRow title={title} icon={Users} iconColor="secondaryText" />;
  }
  const isValid = isValidSegmentDuration(segment.kind, segment.durationSec ?? 0);
  return (
    <ListRow
      title={title}
      subtitle={segment.isEstimated ? t('finish.fix.estimated') : undefined}
      icon={getSegmentPictogram(lap.segmentIndex)}
      iconColor={segment.kind}
      onPress={onPress}
      trailing={
        <Row gap="sm">
          {!isValid && <Badge label={t('finish.fix.outOfRange')} color="alert" />}
          <Text variant="headline" color={isValid ? 'time' : 'alert'} isNumeric>
            {formatDuration(lap.durationSec)}
          </Text>
        </Row>
      }
    />
  );
}
