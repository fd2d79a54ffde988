import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/time/formatDuration';
import { countDaysBetween } from '../../domain/time/localDate';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useProfile } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatDate, joinDetails } from '../../locales/format';
import { getCategoryLabel } from '../../locales/labels';
import { colors } from '../../theme';

/** The ring fills over a typical 12-week preparation. */
const RING_DAY_COUNT = 84;
const MIN_RING_PROGRESS = 0.02;

/** `daysLeft` is null without an upcoming race. */
function CountdownRing({ daysLeft }: { daysLeft: number | null }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const progress =
    daysLeft === null ? 0 : clamp(1 - daysLeft / RING_DAY_COUNT, MIN_RING_PROGRESS, 1);
  return (
    <ProgressRing progress={progress} size={isCompact ? 96 : 112} strokeWidth={isCompact ? 12 : 15}>
      {daysLeft === null && <CalendarPlus size={32} color={colors.action} />}
      {daysLeft === 0 && <Flag size={32} color={colors.action} />}
      {daysLeft !== null && daysLeft > 0 && (
        <Column align="center">
          <Text variant="metric" weight="bold" isNumeric>
            {daysLeft}
          </Text>
          <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1.1}>
            {t('home.countdown.days', { count: daysLeft })}
          </Text>
        </Column>
      )}
    </ProgressRing>
  );
}

export function CountdownCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const today = useToday();
  const raceDate = profile.raceDate !== null && profile.raceDate >= today ? profile.raceDate : null;
  const daysLeft = raceDate === null ? null : countDaysBetween(today, raceDate);
  const dateStyle = useIsCompact() ? 'dayAndMonth' : 'shortWeekdayAndDate';
  const upcomingTitle = t(daysLeft === 0 ? 'home.countdown.today' : 'home.countdown.upcoming');

  return (
    <Card onPress={() => navigation.navigate(daysLeft === 0 ? 'RaceSetup' : 'EditProfile')}>
      <Row gap="margin">
        <CountdownRing daysLeft={daysLeft} />
        <Column fill gap="xs">
          <Column>
            <Text variant="headline">{raceDate ? upcomingTitle : t('home.countdown.noRace')}</Text>
            <Text variant="secondary" color="secondaryText">
              {raceDate
                ? joinDetails(formatDate(raceDate, dateStyle), getCategoryLabel(profile))
                : t('home.countdown.noRaceHint')}
            </Text>
          </Column>
          {profile.targetSec === null ? (
            <Text variant="secondary" weight="semibold" color="action">
              {t(raceDate ? 'home.countdown.setTarget' : 'home.countdown.setDate')}
            </Text>
          ) : (
            <Column>
              <Text variant="metric" color="time" isNumeric>
                {formatDuration(profile.targetSec)}
              </Text>
              <Text variant="label" color="secondaryText">
                {t('home.countdown.target')}
              </Text>
            </Column>
          )}
        </Column>
      </Row>
    </Card>
  );
}
