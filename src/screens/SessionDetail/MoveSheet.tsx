import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calendar from 'lucide-react-native/icons/calendar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Session } from '../../domain/schemas/session';
import { listMoveOptions, type MoveOption } from '../../domain/training/moveOptions';
import { useProfile, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatDate, joinDetails } from '../../locales/format';
import { getSessionTitle } from '../../locales/sessionText';

interface MoveSheetProps {
  session: Session;
  isOpen: boolean;
  onClose: () => void;
  /** Called after `onClose`. */
  onSelect: (option: MoveOption) => void;
}

function MoveOptionRow({ option, onPress }: { option: MoveOption; onPress: () => void }) {
  const { t } = useTranslation();
  const { date, swappedSession, breaksRecovery } = option;
  const plainIcon = swappedSession ? ArrowLeftRight : Calendar;
  return (
    <ListRow
      icon={breaksRecovery ? TriangleAlert : plainIcon}
      iconColor={breaksRecovery ? 'time' : 'action'}
      title={formatDate(date, 'weekdayAndDate')}
      subtitle={joinDetails(
        swappedSession
          ? t('plan.detail.swap', { session: getSessionTitle(swappedSession).toLowerCase() })
          : t('plan.restDay'),
        breaksRecovery && t('plan.detail.backToBack'),
      )}
      trailing={null}
      onPress={onPress}
    />
  );
}

export function MoveSheet({ session, isOpen, onClose, onSelect }: MoveSheetProps) {
  const { t } = useTranslation();
  const { raceDate } = useProfile();
  const sessions = useRecords(state => state.sessions);
  const today = useToday();
  const options = isOpen && raceDate ? listMoveOptions(session, { sessions, raceDate, today }) : [];

  return (
    <Sheet isOpen={isOpen} title={t('plan.detail.moveTitle')} onClose={onClose}>
      {options.length === 0 && <Text color="softText">{t('plan.detail.noMoveOptions')}</Text>}
      <View>
        {options.map(option => (
          <MoveOptionRow
            key={option.date}
            option={option}
            onPress={() => {
              onClose();
              onSelect(option);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
