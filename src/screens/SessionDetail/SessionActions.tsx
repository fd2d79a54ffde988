import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Session } from '../../domain/schemas/session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { colors, spacing } from '../../theme';
import { MoveSheet } from './MoveSheet';

interface ActionTileProps {
  icon: Icon;
  label: string;
  onPress: () => void;
}

function ActionTile({ icon: TileIcon, label, onPress }: ActionTileProps) {
  return (
    <Card fill gap="xs" onPress={onPress} style={styles.tile}>
      <TileIcon size={22} color={colors.action} />
      <Text variant="caption" weight="semibold" align="center">
        {label}
      </Text>
    </Card>
  );
}

/** Marks a session of the plan done or skipped, moves it, or takes that back. */
export function SessionActions({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { training } = useStores();
  const [isMoveOpen, setIsMoveOpen] = useState(false);
  const write = useAsyncAction((action: () => Promise<void>) => action());
  const { id, status } = session;

  return (
    <>
      {status === 'planned' ? (
        <Row gap="gap" align="stretch">
          <ActionTile
            icon={CircleCheck}
            label={t('plan.detail.markDone')}
            onPress={() => write.run(() => training.completeSession(id))}
          />
          <ActionTile
            icon={CalendarSync}
            label={t('plan.detail.move')}
            onPress={() => setIsMoveOpen(true)}
          />
          <ActionTile
            icon={CircleSlash}
            label={t('plan.detail.skip')}
            onPress={() => write.run(() => training.skipSession(id))}
          />
        </Row>
      ) : (
        <Button
          variant="secondary"
          icon={Undo2}
          label={t(`plan.detail.reopen.${status}`)}
          onPress={() => write.run(() => training.reopenSession(id))}
        />
      )}
      {write.hasFailed && <Notice accent="alert" message={t('common.saveFailed')} />}
      <MoveSheet
        session={session}
        isOpen={isMoveOpen}
        onClose={() => setIsMoveOpen(false)}
        onSelect={option => write.run(() => training.moveSession(session, option))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
