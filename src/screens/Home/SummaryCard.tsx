import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors } from '../../theme';

interface SummaryCardProps {
  title: string;
  onPress: () => void;
  children: ReactNode;
}

/** Half of a row on Home: a figure that opens its own screen. */
export function SummaryCard({ title, onPress, children }: SummaryCardProps) {
  return (
    <Card fill gap="sm" onPress={onPress}>
      <Row>
        <Text variant="headline" fill>
          {title}
        </Text>
        <ChevronRight size={18} color={colors.secondaryText} />
      </Row>
      {children}
    </Card>
  );
}
