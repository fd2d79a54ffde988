import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';

import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { TextField } from '../TextField';

interface ProfileTextFieldProps extends ProfileFieldProps, ComponentProps<typeof TextField> {
  name: 'birthYear' | 'targetSec' | 'maxHeartRateBpm';
  /** Shown while the field is invalid. */
  error: string;
}

export function ProfileTextField({ control, name, error, ...fieldProps }: ProfileTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      returnKeyType="done"
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? error : undefined}
    />
  );
}
