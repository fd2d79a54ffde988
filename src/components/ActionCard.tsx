import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { colors, radii, spacing, tints, type Accent } from '../theme';
import type { Icon, IconProps } from './Icon';
import { IconButton } from './IconButton';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionCardProps {
  icon: Icon;
  title: string;
  /** The uppercase line above the title. */
  overline?: string;
  subtitle?: string;
  /** Tints the card. Without it the card is gray with a green icon. */
  accent?: Accent;
  /** Grays the icon and the overline of a card without an accent. */
  isMuted?: boolean;
  onPress: () => void;
  /** Shows a round play button in place of the chevron. */
  play?: { label: string; onPress: () => void };
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

function FilledPlay(props: IconProps) {
  return <Play {...props} fill={props.color} />;
}

/** A card that opens or starts something. */
export function ActionCard({
  icon,
  title,
  overline,
  subtitle,
  accent,
  isMuted,
  onPress,
  play,
  trailing = <ChevronRight size={22} color={colors.secondaryText} />,
}: ActionCardProps) {
  const color = accent ?? (isMuted ? 'secondaryText' : 'action');
  const isCompact = useIsCompact();
  return (
    <View style={[styles.card, { backgroundColor: accent ? tints[accent] : colors.card }]}>
      <Touchable onPress={onPress} style={[styles.body, play && styles.bodyBesidePlay]}>
        <IconCircle icon={icon} color={color} size={isCompact ? 40 : 48} />
        <Column fill>
          {overline !== undefined && (
            <Text variant="label" color={color}>
              {overline}
            </Text>
          )}
          <Text variant={overline && !isCompact ? 'section' : 'headline'}>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color={accent ? 'softText' : 'secondaryText'}>
              {subtitle}
            </Text>
          )}
        </Column>
        {!play && trailing}
      </Touchable>
      {play && (
        <View style={styles.play}>
          <IconButton icon={FilledPlay} accent={accent ?? 'action'} size={48} {...play} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.card },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.margin,
  },
  bodyBesidePlay: { paddingRight: spacing.sm },
  play: { paddingRight: spacing.margin },
});
