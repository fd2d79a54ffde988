import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { WeekSummary } from '../../domain/training/planQueries';
import { formatDate, joinDetails } from '../../locales/format';
import { formatMinutes, getWeekLabel } from '../../locales/sessionText';

interface WeekPagerProps {
  week: WeekSummary;
  onSelect: (index: number) => void;
}

export function WeekPager({ week, onSelect }: WeekPagerProps) {
  const { t } = useTranslation();
  const dates = t('plan.weekDates', {
    start: formatDate(week.startDate, 'dayAndMonth'),
    end: formatDate(week.endDate, 'dayAndMonth'),
  });
  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        label={t('plan.previousWeek')}
        disabled={week.index === 0}
        onPress={() => onSelect(week.index - 1)}
      />
      <Column fill accessible aria-live="polite">
        <Text variant="headline" align="center">
          {joinDetails(getWeekLabel(week), week.isDeload && t('plan.deload'))}
        </Text>
        <Text variant="caption" color="secondaryText" align="center">
          {joinDetails(dates, week.plannedMinutes > 0 && formatMinutes(week.plannedMinutes))}
        </Text>
      </Column>
      <IconButton
        icon={ChevronRight}
        label={t('plan.nextWeek')}
        disabled={week.weeksToRace === 0}
        onPress={() => onSelect(week.index + 1)}
      />
    </Row>
  );
}
