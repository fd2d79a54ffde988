import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Column } from '../../src/components/Stack';
import { Text } from '../../src/components/Text';
import { isFinal } from '../../src/domain/timer/readings';
import { colors } from '../../src/theme';
import type { FakeWatchLink } from '../fakes/fakeWatchLink';
import { ControlGroup } from '../panel/ControlGroup';
import type { WatchSimulator } from './createWatchSimulator';
import { LiveView } from './LiveView';
import { StartList } from './StartList';
import { SummaryView } from './SummaryView';
import { WatchText } from './WatchText';

function WatchApp({ watch }: { watch: WatchSimulator }) {
  const { option, countdownSec, activity } = useStore(watch.state);
  if (activity !== null) {
    const ActivityView = isFinal(activity.timer) ? SummaryView : LiveView;
    return <ActivityView watch={watch} activity={activity} />;
  }
  if (option === null) {
    return <StartList watch={watch} />;
  }
  return (
    <Column fill align="center" justify="center">
      <WatchText size={96} weight="bold" color="action">
        {countdownSec}
      </WatchText>
      <WatchText size={16}>{option.title}</WatchText>
    </Column>
  );
}

/** Draws the simulated watch and its connection controls. The watch runs without this view. */
export function FakeWatch({ watchLink }: { watchLink: FakeWatchLink }) {
  const { connection, watch } = watchLink;
  const isInstalled = useStore(connection, ({ status }) => status !== 'notInstalled');
  return (
    <Column gap="sm">
      <View testID="fake-watch" style={styles.watch}>
        {isInstalled ? (
          <WatchApp watch={watch} />
        ) : (
          <WatchText size={15} color="secondaryText" align="center">
            Splitline isn’t installed
          </WatchText>
        )}
      </View>
      <Text variant="caption" color="secondaryText" align="center">
        Tap to advance. Hold for the menu.
      </Text>
      <ControlGroup
        title="Watch"
        initialChoice="Connected"
        choices={{
          Connected: () => connection.setState({ status: 'ready', isInRange: true }),
          'Out of range': () => connection.setState({ status: 'ready', isInRange: false }),
          'Not installed': () => connection.setState({ status: 'notInstalled' }),
          'Not paired': () => connection.setState({ status: 'notPaired' }),
        }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The screen of a 46 mm watch is 208 × 248 points, inside a 4-point case.
  watch: {
    width: 216,
    height: 256,
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 4,
    borderColor: colors.divider,
    borderRadius: 50,
    backgroundColor: colors.canvas,
  },
});
