import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../src/components/Touchable';
import { colors, radii, spacing, withOpacity } from '../../src/theme';
import type { DevPhone } from '../createDevPhone';
import { FakeWatch } from '../watch/FakeWatch';
import { ControlGroup } from './ControlGroup';
import { CueLog } from './CueLog';
import { listPanelControls } from './panelControls';

const PANEL_WIDTH = 304;
const SIDE_BY_SIDE_WIDTH = 760;

/** Beside the app in a wide window. On a phone it opens from a handle on the right edge. */
export function DevPanel({ phone }: { phone: DevPhone }) {
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View testID="dev-panel" style={[styles.frame, !isSideBySide && styles.overlay]}>
      {!isSideBySide && (
        <Touchable
          aria-label="Dev panel"
          hitSlop={spacing.sm}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.handle}
        />
      )}
      <View style={[styles.panel, !isSideBySide && !isOpen && styles.hidden]}>
        <ScrollView contentContainerStyle={[styles.content, !isSideBySide && styles.insetContent]}>
          {phone.services.platform === 'ios' && <FakeWatch watchLink={phone.services.watchLink} />}
          {listPanelControls(phone).map(control => (
            <ControlGroup key={control.title} {...control} />
          ))}
        </ScrollView>
        <View style={styles.content}>
          <CueLog services={phone.services} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', pointerEvents: 'box-none' },
  overlay: { position: 'absolute', top: 0, bottom: 0, right: 0 },
  handle: {
    width: spacing.md,
    height: 64,
    alignSelf: 'center',
    borderTopLeftRadius: radii.field,
    borderBottomLeftRadius: radii.field,
    backgroundColor: withOpacity('secondaryText', 0.35),
  },
  panel: { width: PANEL_WIDTH, backgroundColor: colors.card },
  hidden: { display: 'none' },
  content: { gap: spacing.md, padding: spacing.margin },
  insetContent: { paddingTop: 56 },
});
