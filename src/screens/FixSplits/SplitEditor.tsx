import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { ListGroup } from '../../components/ListGroup';
import { NavigationBar } from '../../components/NavigationBar';
import { RaceTimeline } from '../../components/RaceTimeline';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getItem } from '../../domain/getItem';
import { hasMovableBoundary, listLaps, type TimedRace } from '../../domain/liveRace/fixSplits';
import { findSegmentProblem } from '../../domain/liveRace/raceProblem';
import type { Segment } from '../../domain/schemas/race';
import { formatDuration } from '../../domain/time/formatDuration';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { describeRaceProblem } from '../../locales/describeRaceProblem';
import { LapRow } from './LapRow';
import { LapSheet } from './LapSheet';

interface SplitEditorProps {
  race: TimedRace;
  /** Blocks applying while a segment is outside its limits. */
  mustStayValid: boolean;
  onApply: (segments: Segment[]) => Promise<void>;
}

/** Edits a copy of the race's segments, which `onApply` stores. */
export function SplitEditor({ race, mustStayValid, onApply }: SplitEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [editedSegments, setEditedSegments] = useState<Segment[] | null>(null);
  const [openLapIndex, setOpenLapIndex] = useState<number | null>(null);
  const segments = editedSegments ?? race.segments;
  const isChanged = segments !== race.segments;
  const discardGuard = useDiscardGuard(isChanged);
  const apply = useAsyncAction(async () => {
    await onApply(segments);
    discardGuard.allowExit();
    navigation.goBack();
  });

  const laps = listLaps(segments);
  const problem = findSegmentProblem(segments);
  const header = <NavigationBar title={t('finish.fix.title')} exit="close" />;
  if (!hasMovableBoundary(segments)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={SlidersHorizontal}
          color="secondaryText"
          title={t('finish.fix.empty.title')}
          message={t('finish.fix.empty.message')}
        >
          <Button label={t('finish.fix.empty.action')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      <FieldError message={problem ? describeRaceProblem(problem) : undefined} />
      <FieldError message={apply.hasFailed ? t('common.saveFailed') : undefined} />
      <Button
        label={t('finish.fix.apply')}
        disabled={!isChanged || (mustStayValid && problem !== null)}
        isLoading={apply.isRunning}
        onPress={() => apply.run()}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Card gap="gap">
        <Text variant="section">
          {t('finish.fix.total', { time: formatDuration(race.totalSec) })}
        </Text>
        <RaceTimeline segments={segments} />
        <Text variant="secondary" color="secondaryText">
          {t('finish.fix.intro')}
        </Text>
      </Card>
      <ListGroup footnote={t('finish.fix.estimatedNote')}>
        {laps.map((lap, lapIndex) => (
          <LapRow
            key={lapIndex}
            lap={lap}
            segment={getItem(segments, lap.segmentIndex)}
            onPress={() => setOpenLapIndex(lapIndex)}
          />
        ))}
      </ListGroup>
      {openLapIndex !== null && (
        <LapSheet
          race={{ segments, totalSec: race.totalSec }}
          lapIndex={openLapIndex}
          onChange={setEditedSegments}
          onClose={() => setOpenLapIndex(null)}
        />
      )}
      <ConfirmSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
