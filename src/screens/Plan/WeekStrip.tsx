import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SESSION_ACCENTS } from '../../components/training/sessionAppearance';
import type { Session } from '../../domain/schemas/session';
import { parseLocalDate, type LocalDate } from '../../domain/time/localDate';
import type { WeekSummary } from '../../domain/training/planQueries';
import { listWeekDates } from '../../domain/training/planWeeks';
import { useToday } from '../../hooks/useToday';
import { formatDate, joinDetails } from '../../locales/format';
import { colors, radii } from '../../theme';

const MARKER_SIZE = 12;

interface DayProps {
  date: LocalDate;
  session: Session | undefined;
  isRaceDay: boolean;
}

function DayMarker({ session, isRaceDay }: Omit<DayProps, 'date'>) {
  if (isRaceDay) {
    return <Flag size={MARKER_SIZE} color={colors.time} fill={colors.time} />;
  }
  if (!session) {
    return null;
  }
  if (session.status === 'done') {
    return <Check size={MARKER_SIZE} strokeWidth={4} color={colors.action} />;
  }
  const color = session.status === 'skipped' ? 'selected' : SESSION_ACCENTS[session.type];
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

function Day({ date, session, isRaceDay }: DayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isToday = useToday() === date;
  const dateLabel = formatDate(date, 'weekdayAndDate');
  const content = (
    <>
      <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'weekdayInitial')}
      </Text>
      <View style={[styles.number, isToday && styles.today]}>
        <Text
          variant="headline"
          color={isToday ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.2}
          isNumeric
        >
          {parseLocalDate(date).getDate()}
        </Text>
      </View>
      <Column justify="center" style={styles.marker}>
        <DayMarker session={session} isRaceDay={isRaceDay} />
      </Column>
    </>
  );

  return session ? (
    <Touchable
      aria-label={dateLabel}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      style={styles.day}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      aria-label={joinDetails(dateLabel, t(isRaceDay ? 'plan.raceDay' : 'plan.restDay'))}
      style={styles.day}
    >
      {content}
    </View>
  );
}

/** The plan's session stands for a day that also holds a free workout. */
function findSession({ sessions }: WeekSummary, date: LocalDate): Session | undefined {
  const daySessions = sessions.filter(session => session.date === date);
  return daySessions.find(({ planId }) => planId !== null) ?? daySessions[0];
}

export function WeekStrip({ week, raceDate }: { week: WeekSummary; raceDate: LocalDate }) {
  return (
    <Row>
      {listWeekDates(week).map(date => (
        <Day
          key={date}
          date={date}
          session={findSession(week, date)}
          isRaceDay={date === raceDate}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: 2 },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colors.action },
  marker: { height: MARKER_SIZE },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
