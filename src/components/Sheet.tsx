import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../hooks/useHardwareBack';
import { colors, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { RegisterSheetContext } from './SheetProvider';
import { Row } from './Stack';
import { Text } from './Text';

const ANIMATION_MS = 220;

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /**
   * Mounted only while open, and outside the screen: pass navigation in as callbacks. Their props
   * arrive one render late, so keep the state of a text field or picker inside them.
   */
  children: ReactNode;
}

function OpenSheet({ title, onClose, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const registerSheet = use(RegisterSheetContext);
  useEffect(() => registerSheet(), [registerSheet]);
  useHardwareBack(onClose);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.scrim}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {/* A slide ends at the position measured at its start, so it moves a view of constant size. */}
      <Animated.View
        entering={SlideInDown.duration(ANIMATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_MS)}
        style={styles.frame}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + spacing.margin }]}
        >
          <View
            role="dialog"
            aria-label={title}
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={styles.panel}
          >
            <Row gap="md" style={styles.header}>
              <Text role="heading" variant="section" fill>
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(insets.bottom, spacing.margin) },
              ]}
            >
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </View>
  );
}

/** A panel that slides up over the whole app. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);
  return isOpen ? (
    <Portal>
      <OpenSheet {...sheetProps} />
    </Portal>
  ) : null;
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.margin, paddingLeft: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.gap, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
