import { Card } from '../../components/Card';
import type { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors } from '../../theme';

interface ShortcutCardProps {
  icon: Icon;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ShortcutCard({ icon: CardIcon, title, subtitle, onPress }: ShortcutCardProps) {
  return (
    <Card fill gap="sm" onPress={onPress}>
      <CardIcon size={26} color={colors.action} />
      <Column>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </Column>
    </Card>
  );
}
