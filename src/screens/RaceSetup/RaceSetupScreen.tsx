import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { NavigationBar } from '../../components/NavigationBar';
import { RelayAssignment } from '../../components/RelayAssignment';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { TeamTypeControl } from '../../components/TeamTypeControl';
import { Text } from '../../components/Text';
import { SendToWatchButton } from '../../components/watch/SendToWatchButton';
import { getCohortSex, isTeamDivision } from '../../domain/course/division';
import { getCategoryResultCount } from '../../domain/population/bundledModel';
import { useProfile } from '../../hooks/useRecords';
import { listDivisionOptions } from '../../locales/labels';
import type { ScreenProps } from '../../navigation/routes';
import { PlanSummaryCard } from './PlanSummaryCard';
import { TargetCard } from './TargetCard';
import { TargetSplitTable } from './TargetSplitTable';
import { TuneRow } from './TuneRow';
import { useRaceSetup } from './useRaceSetup';
import { useRaceSetupActions } from './useRaceSetupActions';

export function RaceSetupScreen({ route }: ScreenProps<'RaceSetup'>) {
  const { t } = useTranslation();
  const { sex } = useProfile();
  const setup = useRaceSetup(route.params?.targetSec);
  const { savePlan, startRace } = useRaceSetupActions(setup);
  const { plan, updateChoices } = setup;
  const { division } = plan;

  return (
    <Screen
      header={<NavigationBar title={t('raceSetup.title')} />}
      footer={
        <Row gap="gap" align="stretch">
          <SendToWatchButton onBeforeSend={savePlan} />
          <Button label={t('raceSetup.start')} onPress={startRace} fill />
        </Row>
      }
    >
      <SegmentedControl
        label={t('common.division')}
        options={listDivisionOptions()}
        value={division}
        onChange={value => updateChoices({ division: value })}
      />
      {isTeamDivision(division) && (
        <TeamTypeControl value={plan.teamType} onChange={teamType => updateChoices({ teamType })} />
      )}
      <TargetCard plan={plan} targetField={setup.targetField} />
      {division === 'relay' && (
        <RelayAssignment
          assignedSegments={plan.assignedSegments}
          onChange={relaySegments => updateChoices({ relaySegments })}
          error={setup.hasAssignedRound ? undefined : t('common.relay.noRounds')}
        />
      )}
      <PlanSummaryCard plan={plan} />
      <ListGroup>
        <TuneRow
          plan={plan}
          tuningRaceCount={setup.tuningRaceCount}
          updateChoices={updateChoices}
        />
      </ListGroup>
      <TargetSplitTable plan={plan} />
      <Text variant="caption" color="secondaryText" align="center">
        {t('raceSetup.splits.source', {
          count: getCategoryResultCount({ division, sex: getCohortSex({ ...plan, sex }) }),
          division: t(`common.divisions.${division}`),
        })}
      </Text>
    </Screen>
  );
}
