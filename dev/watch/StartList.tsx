import Play from 'lucide-react-native/icons/play';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Column } from '../../src/components/Stack';
import { Touchable } from '../../src/components/Touchable';
import { countDaysBetween, toLocalDate } from '../../src/domain/time/localDate';
import type { StartOption } from '../../src/domain/watch/messages';
import { formatDate } from '../../src/locales/format';
import { createDefaultRaceSetup } from '../../src/stores/liveTimer/createRaceSetup';
import { colors, radii, spacing, tints } from '../../src/theme';
import type { WatchSimulator } from './createWatchSimulator';
import { WatchText } from './WatchText';

const DEFAULT_RACE: StartOption = {
  title: 'Race',
  summary: 'Open',
  date: null,
  setup: createDefaultRaceSetup(),
  comparison: null,
};

function StartCard({ option, onPress }: { option: StartOption; onPress: () => void }) {
  const accent = option.date === null ? 'action' : 'run';
  return (
    <Touchable onPress={onPress} style={[styles.card, { backgroundColor: tints[accent] }]}>
      <Column fill>
        {option.date !== null && (
          <WatchText size={11} color={accent}>
            {formatDate(option.date, 'shortWeekdayAndDate')}
          </WatchText>
        )}
        <WatchText size={option.date === null ? 22 : 15} weight="bold" numberOfLines={2}>
          {option.title}
        </WatchText>
        <WatchText size={12} weight="medium" color="softText" numberOfLines={2}>
          {option.summary}
        </WatchText>
      </Column>
      <View style={[styles.play, { backgroundColor: colors[accent] }]}>
        <Play size={15} color={colors.onAccent} fill={colors.onAccent} />
      </View>
    </Touchable>
  );
}

export function StartList({ watch }: { watch: WatchSimulator }) {
  const { context, sentOption } = useStore(watch.state);
  const plannedOptions = (context?.sessions ?? []).filter(
    ({ setup }) => setup.sessionId !== sentOption?.setup.sessionId,
  );
  const options = [
    context?.race ?? DEFAULT_RACE,
    ...(sentOption ? [sentOption] : []),
    ...plannedOptions,
  ];
  const dayCount = context?.countdown
    ? countDaysBetween(toLocalDate(context.sentAtMs), context.countdown.raceDate)
    : 0;
  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.list}>
      <WatchText size={16} color="action" weight="bold" align="center">
        {dayCount > 1 ? `${dayCount} days to race` : 'Splitline'}
      </WatchText>
      {options.map(option => (
        <StartCard
          key={option.setup.sessionId ?? 'race'}
          option={option}
          onPress={() => watch.startCountdown(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.gap, paddingVertical: spacing.margin },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: 18,
  },
  play: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
