import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { getItem } from '../../domain/getItem';
import { listLaps, moveBoundary, type TimedRace } from '../../domain/liveRace/fixSplits';
import type { Segment } from '../../domain/schemas/race';
import { BoundaryEditor } from './BoundaryEditor';
import { getLapLabel } from './getLapLabel';

interface LapSheetProps {
  race: TimedRace;
  lapIndex: number;
  onChange: (segments: Segment[]) => void;
  onClose: () => void;
}

/** Moves the start or the end of one lap. The start and the finish of the race cannot move. */
export function LapSheet({ race, lapIndex, onChange, onClose }: LapSheetProps) {
  const { t } = useTranslation();
  const laps = listLaps(race.segments);
  const options = [
    { value: lapIndex - 1, label: t('finish.fix.boundaries.start') },
    { value: lapIndex, label: t('finish.fix.boundaries.end') },
  ].filter(({ value }) => value >= 0 && value < laps.length - 1);
  const [boundaryIndex, setBoundaryIndex] = useState(Math.min(lapIndex, laps.length - 2));

  return (
    <Sheet isOpen title={getLapLabel(getItem(laps, lapIndex))} onClose={onClose}>
      {options.length > 1 && (
        <SegmentedControl
          label={t('finish.fix.boundary')}
          options={options}
          value={boundaryIndex}
          onChange={setBoundaryIndex}
        />
      )}
      <BoundaryEditor
        key={boundaryIndex}
        race={race}
        lapIndex={boundaryIndex}
        onSubmit={shiftSec => {
          onChange(moveBoundary(race, boundaryIndex, shiftSec));
          onClose();
        }}
      />
    </Sheet>
  );
}
