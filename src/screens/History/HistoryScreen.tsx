import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { FixedScreen, Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { getPersonalBestIds } from '../../domain/analysis/personalBests';
import { selectRaceHistory } from '../../domain/analysis/raceHistory';
import type { Division } from '../../domain/course/division';
import { useAccess } from '../../hooks/useAccess';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { DivisionFilter } from './DivisionFilter';
import { LockedRacesRow } from './LockedRacesRow';
import { RaceRow } from './RaceRow';
import { TrendCard } from './TrendCard';

function NoRaces({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={ChartLine} color="time" title={title} message={message}>
      <Button label={t('history.logRace')} onPress={() => navigation.navigate('LogRace')} />
      <Button
        label={t('history.setUpRace')}
        variant="secondary"
        onPress={() => navigation.navigate('RaceSetup')}
      />
    </EmptyState>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const races = useRecords(state => state.races);
  const access = useAccess();
  const [division, setDivision] = useState<Division | null>(null);
  const personalBestIds = useMemo(() => getPersonalBestIds(races), [races]);
  const history = useMemo(
    () => selectRaceHistory(races, access, division),
    [races, access, division],
  );

  if (races.length === 0) {
    return (
      <Screen>
        <LargeTitle title={t('history.title')} />
        <NoRaces title={t('history.empty.title')} message={t('history.empty.message')} />
      </Screen>
    );
  }

  const isDivisionEmpty =
    division !== null && history.visibleRaces.length + history.lockedCount === 0;
  const header = (
    <Column gap="gap" style={styles.header}>
      <LargeTitle
        title={t('history.title')}
        subtitle={t('history.raceCount', { count: races.length })}
        action={
          <IconButton
            icon={Plus}
            label={t('history.logRace')}
            onPress={() => navigation.navigate('LogRace')}
          />
        }
      />
      <DivisionFilter value={division} onChange={setDivision} />
      {history.categories.length > 0 && <TrendCard races={races} history={history} />}
      {isDivisionEmpty && (
        <NoRaces
          title={t('history.emptyDivision.title', { division: t(`common.divisions.${division}`) })}
          message={t('history.emptyDivision.message')}
        />
      )}
    </Column>
  );

  return (
    <FixedScreen>
      <FlashList
        data={history.visibleRaces}
        keyExtractor={race => race.id}
        renderItem={({ item }) => (
          <RaceRow race={item} isPersonalBest={personalBestIds.has(item.id)} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          history.lockedCount > 0 ? <LockedRacesRow lockedCount={history.lockedCount} /> : null
        }
        // The default anchors the first visible row, which scrolls the header when the filter changes.
        maintainVisibleContentPosition={{ disabled: true }}
        indicatorStyle="white"
        contentContainerStyle={{ paddingHorizontal: spacing.margin, paddingBottom: bottomInset }}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.gap },
});
