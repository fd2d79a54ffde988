import type { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Accent } from '../../theme';

interface DetailRowProps {
  icon: Icon;
  color: Accent;
  title: string;
  detail: string;
}

export function DetailRow({ icon, color, title, detail }: DetailRowProps) {
  return (
    <Row accessible gap="md">
      <IconCircle icon={icon} color={color} size={40} />
      <Column fill>
        <Text variant="headline">{title}</Text>
        <Text variant="secondary" color="secondaryText">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
