import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateSheet } from '../../components/DateSheet';
import { Input } from '../../components/Input';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PickerRow } from '../../components/PickerRow';
import { TeamTypeControl } from '../../components/TeamTypeControl';
import { resolveTeamType } from '../../domain/course/division';
import { MAX_RACE_NAME_LENGTH } from '../../domain/schemas/race';
import { useProfile } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../locales/format';
import { listDivisionOptions, listRaceTypeOptions } from '../../locales/labels';
import type { RaceFieldProps } from './useRaceForm';

/** The event's name, date, division, race type and team. */
export function DetailFields({ control }: RaceFieldProps) {
  const { t } = useTranslation();
  const { sex } = useProfile();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { field: name } = useController({ control, name: 'name' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: division } = useController({ control, name: 'division' });
  const { field: raceType } = useController({ control, name: 'raceType' });
  const { field: team } = useController({ control, name: 'teamType' });
  const teamType = resolveTeamType({ division: division.value, teamType: team.value, sex });

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('logRace.event')}
          trailing={
            <Input
              label={t('logRace.eventName')}
              placeholder={t('logRace.eventPlaceholder')}
              value={name.value}
              onChangeText={name.onChange}
              maxLength={MAX_RACE_NAME_LENGTH}
              autoCapitalize="words"
              returnKeyType="done"
              style={styles.nameInput}
            />
          }
        />
        <ListRow
          title={t('logRace.date')}
          value={formatDate(date.value, 'date')}
          onPress={() => setIsCalendarOpen(true)}
        />
        <PickerRow
          title={t('common.division')}
          options={listDivisionOptions()}
          value={division.value}
          onChange={division.onChange}
        />
        <PickerRow
          title={t('common.raceType')}
          options={listRaceTypeOptions()}
          value={raceType.value}
          onChange={raceType.onChange}
        />
      </ListGroup>
      {teamType !== null && <TeamTypeControl value={teamType} onChange={team.onChange} />}
      <DateSheet
        isOpen={isCalendarOpen}
        title={t('logRace.date')}
        value={date.value}
        maxDate={today}
        onChange={date.onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  nameInput: {
    flex: 3,
    minWidth: 0,
    paddingHorizontal: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
    textAlign: 'right',
  },
});
