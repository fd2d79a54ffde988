import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../src/components/Stack';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { colors, radii, spacing } from '../../src/theme';
import type { PanelControl } from './panelControls';

export function ControlGroup({ title, initialChoice, choices }: PanelControl) {
  const [lastChoice, setLastChoice] = useState(initialChoice);
  return (
    <Column gap="xs">
      <Text variant="label" color="secondaryText">
        {title}
      </Text>
      <Row wrap gap="xs">
        {Object.entries(choices).map(([label, choose]) => {
          const isActive = initialChoice !== undefined && label === lastChoice;
          return (
            <Touchable
              key={label}
              aria-label={`${title}: ${label}`}
              onPress={() => {
                setLastChoice(label);
                choose();
              }}
              style={[styles.choice, isActive && styles.active]}
            >
              <Text variant="caption" color={isActive ? 'onAccent' : 'text'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  active: { backgroundColor: colors.action },
});
