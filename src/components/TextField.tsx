import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Column } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputProps, 'isInvalid'> {
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string;
}

export function TextField({ hint, error, style, ...inputProps }: TextFieldProps) {
  return (
    <Column gap="sm">
      <Text aria-hidden variant="label" color="secondaryText">
        {inputProps.label}
      </Text>
      <Input {...inputProps} isInvalid={Boolean(error)} style={[styles.input, style]} />
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.button },
});
