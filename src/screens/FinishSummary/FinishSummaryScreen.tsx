import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { DraftSummary } from './DraftSummary';

/** Shows each unsaved race in turn, oldest first, and closes after the last. */
export function FinishSummaryScreen({ navigation }: ScreenProps<'FinishSummary'>) {
  const draft = useStore(useStores().raceDraft.state, state => state.drafts[0]);
  // The last draft stays on screen during the closing transition.
  const [shownDraft, setShownDraft] = useState(draft);
  if (draft !== undefined && draft !== shownDraft) {
    setShownDraft(draft);
  }
  const isSaved = useRecords(({ races }) => races.some(race => race.id === shownDraft?.race.id));
  const isClosed = draft === undefined;

  useEffect(() => {
    if (isClosed) {
      navigation.popTo('Tabs', isSaved ? { screen: 'HistoryTab' } : undefined);
    }
  }, [isClosed, isSaved, navigation]);

  return shownDraft && <DraftSummary key={shownDraft.race.id} draft={shownDraft} />;
}
