import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tints, type Accent } from '../theme';
import { Button } from './Button';
import type { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: Icon;
  /** `alert` for a failure, `time` for a warning. Without it the notice is gray. */
  accent?: Accent;
  action?: { label: string; onPress: () => void };
}

/** An inline message: an error, an offline state or a denied permission. */
export function Notice({
  message,
  title,
  icon: NoticeIcon = CircleAlert,
  accent,
  action,
}: NoticeProps) {
  return (
    <Column
      gap="gap"
      style={[styles.notice, { backgroundColor: accent ? tints[accent] : colors.card }]}
    >
      <Row accessible role="alert" aria-live="polite" gap="md" align="flex-start">
        <NoticeIcon size={20} color={colors[accent ?? 'secondaryText']} />
        <Column fill>
          {title !== undefined && (
            <Text variant="secondary" weight="semibold">
              {title}
            </Text>
          )}
          <Text variant="secondary" color="softText">
            {message}
          </Text>
        </Column>
      </Row>
      {action && <Button variant="secondary" isSmall {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.margin, borderRadius: radii.card },
});
