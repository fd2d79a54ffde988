import { useStore } from 'zustand';

import { MissingRace } from '../../components/MissingRace';
import { isCompleteAfterFix } from '../../domain/liveRace/fixSplits';
import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { SplitEditor } from './SplitEditor';

function StoredRaceSplits({ raceId }: { raceId: string }) {
  const { races } = useStores();
  const race = useRecords(state => state.races.find(({ id }) => id === raceId));
  if (race === undefined) {
    return <MissingRace />;
  }
  return (
    <SplitEditor
      race={race}
      mustStayValid={race.complete}
      onApply={segments =>
        races.saveRace({ ...race, segments, complete: isCompleteAfterFix(race, segments) })
      }
    />
  );
}

function UnsavedRaceSplits() {
  const { raceDraft } = useStores();
  const race = useStore(raceDraft.state, state => state.drafts[0]?.race);
  if (race === undefined) {
    return <MissingRace />;
  }
  return (
    <SplitEditor
      race={race}
      mustStayValid={false}
      onApply={segments => raceDraft.updateDraft(race.id, { segments })}
    />
  );
}

export function FixSplitsScreen({ route }: ScreenProps<'FixSplits'>) {
  const raceId = route.params?.raceId;
  return raceId === undefined ? <UnsavedRaceSplits /> : <StoredRaceSplits raceId={raceId} />;
}
