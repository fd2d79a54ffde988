import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsSheetOpenContext } from '../hooks/useIsSheetOpen';

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<() => () => void>(() => () => undefined);

/**
 * Hosts sheets above the navigator and hides the app from screen readers while one is open.
 * Sheets are not native modals: iOS cannot present one modal while it dismisses another.
 */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        {/* Without `collapsable`, each change of `aria-hidden` reparents the native screens. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.app}>
          <IsSheetOpenContext value={openSheetCount > 0}>{children}</IsSheetOpenContext>
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
