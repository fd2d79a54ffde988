import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/Text';
import { colors, radii, spacing } from '../../src/theme';
import type { FakeServices } from '../fakes/createFakeServices';

const VISIBLE_MS = 3500;

/** Draws the fake toast service's messages. */
export function ToastBanner({ toast }: Pick<FakeServices, 'toast'>) {
  const [visibleToast, setVisibleToast] = useState<{ message: string } | null>(null);
  useEffect(() => toast.subscribe(message => setVisibleToast({ message })), [toast]);
  useEffect(() => {
    const handle = setTimeout(() => setVisibleToast(null), VISIBLE_MS);
    return () => clearTimeout(handle);
  }, [visibleToast]);

  return (
    visibleToast && (
      <View role="status" style={styles.banner}>
        <Text variant="secondary" align="center">
          {visibleToast.message}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    bottom: 120,
    alignSelf: 'center',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.divider,
    pointerEvents: 'none',
  },
});
