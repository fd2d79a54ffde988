import type { ComponentProps } from 'react';
import { Switch } from 'react-native';

import { colors } from '../theme';
import { ListRow } from './ListRow';

/** White in both positions. React Native reads the first; its web renderer also needs the second. */
const THUMB_COLORS = { thumbColor: colors.text, activeThumbColor: colors.text };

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
          // The native switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.selected, true: colors.action }}
          {...THUMB_COLORS}
        />
      }
    />
  );
}
