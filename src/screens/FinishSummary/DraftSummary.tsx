import { useIsFocused, useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { compareWithPersonalBest } from '../../domain/analysis/personalBests';
import { hasMovableBoundary } from '../../domain/liveRace/fixSplits';
import { findDraftProblem, type RaceDraft } from '../../domain/liveRace/raceDraft';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { describeRaceProblem } from '../../locales/describeRaceProblem';
import { ComparisonCard } from './ComparisonCard';
import { FinishHero } from './FinishHero';
import { RaceDetailsForm } from './RaceDetailsForm';
import { TopLosses } from './TopLosses';

export function DraftSummary({ draft }: { draft: RaceDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useServices();
  const { raceDraft } = useStores();
  const races = useRecords(state => state.races);
  const hasWriteError = useStore(raceDraft.state, state => state.hasWriteError);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { race } = draft;
  const problem = findDraftProblem(draft);
  const { deltaSec, isNewPersonalBest } = compareWithPersonalBest(races, race);

  const save = useAsyncAction(async () => {
    await raceDraft.saveDraft(race.id);
    toast.show(t('finish.saved'));
  });
  const confirmDiscard = () => setIsConfirmingDiscard(true);
  useHardwareBack(confirmDiscard, useIsFocused());

  const shareButton = (
    <IconButton
      icon={Share}
      label={t('finish.share')}
      onPress={() => navigation.navigate('ShareRace')}
    />
  );
  const footer = (
    <>
      <FieldError message={save.hasFailed ? t('common.saveFailed') : undefined} />
      <Row gap="gap" align="stretch">
        {hasMovableBoundary(race.segments) && (
          <Button
            label={t('finish.fix.title')}
            variant={problem?.type === 'segment' ? 'primary' : 'secondary'}
            // "Save as incomplete" needs more than half of the row.
            fill={problem === null}
            onPress={() => navigation.navigate('FixSplits')}
          />
        )}
        <Button
          label={t(problem === null ? 'finish.save' : 'finish.saveIncomplete')}
          variant={problem?.type === 'segment' ? 'secondary' : 'primary'}
          fill
          isLoading={save.isRunning}
          onPress={() => save.run()}
        />
      </Row>
    </>
  );

  return (
    <Screen
      header={
        <NavigationBar
          title={t('finish.title')}
          exit="close"
          onExit={confirmDiscard}
          action={shareButton}
        />
      }
      footer={footer}
    >
      <FinishHero draft={draft} isNewPersonalBest={isNewPersonalBest && deltaSec !== null} />
      {hasWriteError && (
        <Notice
          accent="alert"
          message={t('finish.writeFailed')}
          action={{ label: t('common.retry'), onPress: () => void raceDraft.retryWrite() }}
        />
      )}
      {problem !== null && <Notice accent="station" message={describeRaceProblem(problem)} />}
      <ComparisonCard draft={draft} personalBestDeltaSec={deltaSec} />
      <TopLosses draft={draft} />
      <RaceDetailsForm race={race} />
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title={t('finish.discard.title')}
        message={t('finish.discard.message')}
        confirmLabel={t('finish.discard.confirm')}
        cancelLabel={t('finish.discard.cancel')}
        isDestructive
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          void raceDraft.discardDraft(race.id);
        }}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
