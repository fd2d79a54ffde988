import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getSessionIcon, SESSION_ACCENTS } from '../../components/training/sessionAppearance';
import type { Session } from '../../domain/schemas/session';
import { getDisplayStatus } from '../../domain/training/sessionQueries';
import { useProfile } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../locales/format';
import { getMainSetSummary, getSessionTitle } from '../../locales/sessionText';

const STATUS_COLORS = { done: 'action', skipped: 'softText', missed: 'time' } as const;

export function SessionHeader({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const status = getDisplayStatus(session, useToday());
  const accent = SESSION_ACCENTS[session.type];

  return (
    <Card accent={accent} gap="md">
      <Row gap="md">
        <IconCircle icon={getSessionIcon(session)} color={accent} size={56} />
        <Column fill>
          <Text variant="label" color={accent}>
            {formatDate(session.date, 'weekdayAndDate')}
          </Text>
          <Text role="heading" variant="figure" weight="bold">
            {getSessionTitle(session)}
          </Text>
        </Column>
      </Row>
      {session.planId !== null && (
        <Column gap="xs">
          <Text variant="headline">{getMainSetSummary(session, units)}</Text>
          <Text variant="secondary" color="softText">
            {t(`plan.purposes.${session.type}`)}
          </Text>
        </Column>
      )}
      {session.planId !== null && status !== 'planned' && (
        <Badge label={t(`plan.statuses.${status}`)} color={STATUS_COLORS[status]} />
      )}
    </Card>
  );
}
