import type { ColorName, TextVariant } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';

interface MetricProps {
  label: string;
  value: string;
  color?: ColorName;
  variant?: TextVariant;
  fill?: boolean;
}

/** A figure under its label. */
export function Metric({ label, value, color, variant = 'metric', fill }: MetricProps) {
  return (
    <Column accessible fill={fill}>
      <Text variant="secondary" weight="medium">
        {label}
      </Text>
      <Text variant={variant} color={color} isNumeric>
        {value}
      </Text>
    </Column>
  );
}
