import { LargeTitle } from '../../components/LargeTitle';
import { MissingRace } from '../../components/MissingRace';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { isRaceLocked } from '../../domain/tiers/access';
import { useAccess } from '../../hooks/useAccess';
import { useRecords } from '../../hooks/useRecords';
import { formatDate, joinDetails } from '../../locales/format';
import { getCategoryLabel, getRaceName } from '../../locales/labels';
import type { ScreenProps } from '../../navigation/routes';
import { LockedRace } from './LockedRace';
import { RaceAnalysis } from './RaceAnalysis';
import { RaceMenu } from './RaceMenu';
import { useDeleteRace } from './useDeleteRace';

export function RaceDetailScreen({ route }: ScreenProps<'RaceDetail'>) {
  const { raceId } = route.params;
  const storedRaces = useRecords(state => state.races);
  const access = useAccess();
  const deletion = useDeleteRace(raceId);
  const races = deletion.racesBeforeDeletion ?? storedRaces;
  const race = races.find(({ id }) => id === raceId);

  if (!race) {
    return <MissingRace />;
  }

  const isLocked = isRaceLocked(raceId, races, access);
  const menu = <RaceMenu race={race} isLocked={isLocked} deletion={deletion} />;
  return (
    <Screen header={<NavigationBar action={menu} />}>
      <LargeTitle
        title={getRaceName(race)}
        subtitle={joinDetails(formatDate(race.date, 'date'), getCategoryLabel(race))}
      />
      {isLocked ? <LockedRace /> : <RaceAnalysis race={race} races={races} />}
    </Screen>
  );
}
