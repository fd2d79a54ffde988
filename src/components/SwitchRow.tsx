import type { ComponentProps } from 'react';
import { Switch } from 'react-native';

import { colors } from '../theme';
import { ListRow } from './ListRow';

type RowProps = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'icon' | 'iconColor'>;

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.selected, true: colors.action }}
          thumbColor={colors.text}
        />
      }
    />
  );
}
