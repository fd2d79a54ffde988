import type { StyleProp, TextStyle } from 'react-native';

import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
  style?: StyleProp<TextStyle>;
}

export function FieldError({ message, style }: FieldErrorProps) {
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="secondary" color="alert" style={style}>
      {message}
    </Text>
  );
}
