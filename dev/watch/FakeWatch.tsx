import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../src/components/Chip';
import { Column, Row } from '../../src/components/Stack';
import { Text } from '../../src/components/Text';
import { isFinal } from '../../src/domain/timer/readings';
import { colors } from '../../src/theme';
import type { FakeWatchLink } from '../fakes/fakeWatchLink';
import type { WatchSimulator } from './createWatchSimulator';
import { LiveView } from './LiveView';
import { StartList } from './StartList';
import { SummaryView } from './SummaryView';
import { WatchText } from './WatchText';

const CONNECTIONS = [
  { label: 'Connected', status: 'ready', isInRange: true },
  { label: 'Out of range', status: 'ready', isInRange: false },
  { label: 'Not installed', status: 'notInstalled', isInRange: true },
  { label: 'Not paired', status: 'notPaired', isInRange: true },
] as const;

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
  const current = useStore(watchLink.connection);
  if (current.status === 'unsupported') {
    return null;
  }
  return (
    <Column gap="sm" align="center">
      <View testID="fake-watch" style={styles.watch}>
        {current.status === 'notInstalled' ? (
          <WatchText size={15} color="secondaryText" align="center">
            Splitline isn’t installed
          </WatchText>
        ) : (
          <WatchApp watch={watchLink.watch} />
        )}
      </View>
      <Text variant="caption" color="secondaryText">
        Tap to advance. Hold for the menu.
      </Text>
      <Row role="radiogroup" aria-label="Watch connection" gap="xs" justify="center" wrap>
        {CONNECTIONS.map(({ label, ...connection }) => (
          <Chip
            key={label}
            label={label}
            isSelected={
              connection.status === current.status && connection.isInRange === current.isInRange
            }
            onPress={() => watchLink.connection.setState(connection)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The screen of a 46 mm watch is 208 × 248 points, inside a 4-point case.
  watch: {
    width: 216,
    height: 256,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 4,
    borderColor: colors.divider,
    borderRadius: 50,
    backgroundColor: colors.canvas,
  },
});
