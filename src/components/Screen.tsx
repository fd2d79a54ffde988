import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { colors, spacing, withOpacity } from '../theme';

interface ScreenProps {
  /** Fixed above the content: usually a `NavigationBar`. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Leaves room under a focused field for its error message. */
const FOCUSED_FIELD_CLEARANCE = 56;

/** A scrolling screen with margins and gaps, clear of the safe areas, tab bar and keyboard. */
export function Screen({ header, footer, children }: ScreenProps) {
  const paddingTop = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = footer ? spacing.lg : bottomInset + spacing.sm;
  return (
    <View style={[styles.screen, { paddingTop }]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset - spacing.sm }}>
          <LinearGradient colors={[withOpacity('canvas', 0), colors.canvas]} style={styles.fade} />
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/**
 * A screen whose content does not scroll, or is a virtualized list. The content has no margins;
 * without a footer it pads its own end with `useBottomInset`.
 */
export function FixedScreen({ header, footer, children }: ScreenProps) {
  const paddingTop = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.sm - bottomInset}
      style={[styles.screen, { paddingTop }]}
    >
      {header}
      <View style={styles.screen}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.sm,
  },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.sm,
    backgroundColor: colors.canvas,
  },
});
