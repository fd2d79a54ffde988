import { useEffect, useState } from 'react';
import { LogBox, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '../src/App';
import { colors } from '../src/theme';
import { createDevPhone, type DevPhone } from './createDevPhone';
import { DevPanel } from './panel/DevPanel';
import { ToastBanner } from './panel/ToastBanner';

// react-native-svg's web build passes this attribute to the DOM for every progress ring.
LogBox.ignoreLogs(['transform-origin']);

const devPhonePromise = createDevPhone();

function PhoneApp({ phone }: { phone: DevPhone }) {
  const isAppOpen = useStore(phone.isAppOpenState);
  useEffect(() => {
    globalThis.devPhone = phone;
  }, [phone]);
  return (
    <>
      <View style={styles.phone}>
        {isAppOpen && <App services={phone.services} />}
        <ToastBanner toast={phone.services.toast} />
      </View>
      <DevPanel phone={phone} />
    </>
  );
}

/** The app on stand-in services, at most as wide as a large phone, with the dev panel beside it. */
export function DevApp() {
  const [phone, setPhone] = useState<DevPhone | null>(null);
  useEffect(() => {
    void devPhonePromise.then(setPhone);
  }, []);
  return <View style={styles.root}>{phone && <PhoneApp phone={phone} />}</View>;
}

const styles = StyleSheet.create({
  root: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.card },
  phone: { flex: 1, maxWidth: 440, overflow: 'hidden', backgroundColor: colors.canvas },
});
