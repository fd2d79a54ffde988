import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../domain/schemas/session';
import { getDisplayStatus, getPlannedMinutes } from '../../domain/training/sessionQueries';
import { useProfile } from '../../hooks/useRecords';
import { useStartSession } from '../../hooks/useStartSession';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../locales/format';
import {
  formatMinutes,
  getDayLabel,
  getMainSetSummary,
  getResultSummary,
  getSessionTitle,
} from '../../locales/sessionText';
import { colors } from '../../theme';
import { ActionCard } from '../ActionCard';
import { getSessionIcon, SESSION_ACCENTS } from './sessionAppearance';

const STATUS_ICONS = {
  done: <CircleCheck size={24} color={colors.action} />,
  skipped: <CircleSlash size={24} color={colors.secondaryText} />,
  missed: <CircleAlert size={24} color={colors.time} />,
};

interface SessionCardProps {
  session: Session;
  /** Replaces the duration of an upcoming session in the line above the title. */
  detail?: string;
}

/** Opens a session. It is tinted while the session is upcoming, with a play button on its day. */
export function SessionCard({ session, detail }: SessionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const today = useToday();
  const startSession = useStartSession();
  const status = getDisplayStatus(session, today);
  const title = getSessionTitle(session);
  const mainSet = getMainSetSummary(session, units) ?? undefined;
  const dayLabel = getDayLabel(session.date, today);
  const sharedProps = {
    icon: getSessionIcon(session),
    title,
    onPress: () => navigation.navigate('SessionDetail', { sessionId: session.id }),
  };

  if (status !== 'planned') {
    const overline = joinDetails(dayLabel, t(`plan.statuses.${status}`));
    return (
      <ActionCard
        {...sharedProps}
        overline={overline}
        subtitle={getResultSummary(session, units) ?? mainSet}
        isMuted={status !== 'done'}
        trailing={STATUS_ICONS[status]}
      />
    );
  }
  const play = { label: t('plan.start', { session: title }), onPress: () => startSession(session) };
  return (
    <ActionCard
      {...sharedProps}
      accent={SESSION_ACCENTS[session.type]}
      overline={joinDetails(dayLabel, detail ?? formatMinutes(getPlannedMinutes(session)))}
      subtitle={mainSet}
      play={session.date === today ? play : undefined}
    />
  );
}
