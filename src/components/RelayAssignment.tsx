import { chunk } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COURSE, listSegmentIndexes } from '../domain/course/course';
import { getSegmentLabel } from '../locales/labels';
import { colors, radii, spacing, tints } from '../theme';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { SegmentIcon } from './SegmentIcon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROUNDS_PER_ROW = 4;

interface RelayAssignmentProps {
  /** By segment index. */
  assignedSegments: readonly boolean[];
  onChange: (assignedSegments: boolean[]) => void;
  error?: string;
}

/** Lets a relay athlete pick their rounds. A round is a run, its transition and its station. */
export function RelayAssignment({ assignedSegments, onChange, error }: RelayAssignmentProps) {
  const { t } = useTranslation();

  function setRoundAssigned(roundIndex: number, isAssigned: boolean) {
    onChange(
      COURSE.map(segment =>
        segment.roundIndex === roundIndex ? isAssigned : assignedSegments[segment.index] === true,
      ),
    );
  }

  const tiles = listSegmentIndexes('station').map((segmentIndex, roundIndex) => {
    const isAssigned = assignedSegments[segmentIndex] === true;
    const round = roundIndex + 1;
    return (
      <Touchable
        key={segmentIndex}
        role="checkbox"
        aria-checked={isAssigned}
        aria-label={t('common.relay.roundLabel', { round, station: getSegmentLabel(segmentIndex) })}
        onPress={() => setRoundAssigned(roundIndex, !isAssigned)}
        style={[styles.tile, isAssigned && styles.assigned]}
      >
        <SegmentIcon segmentIndex={segmentIndex} size={26} isMuted={!isAssigned} />
        <Text variant="caption" weight="semibold" color={isAssigned ? 'text' : 'softText'}>
          {round}
        </Text>
      </Touchable>
    );
  });

  return (
    <Card gap="md">
      <Column>
        <Text variant="headline">{t('common.relay.title')}</Text>
        <Text variant="secondary" color="secondaryText">
          {t('common.relay.hint')}
        </Text>
      </Column>
      <Column gap="sm">
        {chunk(tiles, ROUNDS_PER_ROW).map((rowTiles, rowIndex) => (
          <Row key={rowIndex} gap="sm">
            {rowTiles}
          </Row>
        ))}
      </Column>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.field,
    backgroundColor: colors.control,
  },
  assigned: { borderColor: colors.station, backgroundColor: tints.station },
});
