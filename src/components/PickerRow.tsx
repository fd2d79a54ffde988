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

/**
 * Holds the pending value inside the sheet. Props cross the portal one render late, and the native
 * picker moves back to a `selectedValue` that is out of date.
 */
function PickerForm<Value extends string>({
  title,
  options,
  value,
  onChange,
}: Omit<PickerRowProps<Value>, 'icon'>) {
  const { t } = useTranslation();
  const [pendingValue, setPendingValue] = useState(value);
  return (
    <>
      <Picker
        accessibilityLabel={title}
        selectedValue={pendingValue}
        onValueChange={setPendingValue}
        dropdownIconColor={colors.text}
        itemStyle={styles.item}
        style={styles.picker}
      >
        {options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      <Button label={t('common.done')} onPress={() => onChange(pendingValue)} />
    </>
  );
}

/** A list row that opens the platform's picker in a sheet. */
export function PickerRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: PickerRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(pickedValue: Value) {
    onChange(pickedValue);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <PickerForm title={title} options={options} value={value} onChange={confirmValue} />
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
