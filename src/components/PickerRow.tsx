import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, fonts, radii, sizes, spacing, typography } from '../theme';
import { Button } from './Button';
import type { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './Option';
import { Sheet } from './Sheet';

interface PickerRowProps<Value> {
  title: string;
  icon?: Icon;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list row that opens the platform's picker in a sheet. */
export function PickerRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: PickerRowProps<Value>) {
  const { t } = useTranslation();
  // Null while the sheet is closed.
  const [pendingValue, setPendingValue] = useState<Value | null>(null);

  function confirmValue() {
    onChange(pendingValue ?? value);
    setPendingValue(null);
  }

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setPendingValue(value)}
      />
      <Sheet isOpen={pendingValue !== null} title={title} onClose={() => setPendingValue(null)}>
        <Picker
          accessibilityLabel={title}
          selectedValue={pendingValue ?? value}
          onValueChange={setPendingValue}
          dropdownIconColor={colors.text}
          itemStyle={styles.item}
          style={styles.picker}
        >
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
        <Button label={t('common.done')} onPress={confirmValue} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 0,
    borderRadius: radii.field,
    backgroundColor: colors.control,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
  item: { color: colors.text, fontFamily: fonts.medium },
});
