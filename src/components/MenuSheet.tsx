import { View } from 'react-native';

import type { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: Icon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends Omit<SheetProps, 'children'> {
  items: readonly MenuItem[];
}

/** A list of actions. A press calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {items.map(item => (
          <ListRow
            key={item.title}
            {...item}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
