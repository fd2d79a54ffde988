import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PICTOGRAMS } from '../../components/pictograms';
import { Touchable } from '../../components/Touchable';
import { STATION_CODES, type StationCode } from '../../domain/course/course';
import { useIsCompact } from '../../hooks/useIsCompact';
import { getStationLabel } from '../../locales/labels';
import { colors, radii, sizes, spacing, withOpacity } from '../../theme';

interface TrendMetricPickerProps {
  /** Null selects the finish time. */
  value: StationCode | null;
  onChange: (stationCode: StationCode | null) => void;
}

export function TrendMetricPicker({ value, onChange }: TrendMetricPickerProps) {
  const { t } = useTranslation();
  // These gaps cut an option at the card's edge, which shows that the row scrolls.
  const gap = useIsCompact() ? spacing.sm : 2;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('history.trend.metricLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {[null, ...STATION_CODES].map(stationCode => {
        const isSelected = stationCode === value;
        const MetricIcon = stationCode ? PICTOGRAMS[stationCode] : Flag;
        const accent = stationCode ? 'station' : 'time';
        return (
          <Touchable
            key={stationCode ?? 'finish'}
            role="radio"
            aria-checked={isSelected}
            aria-label={stationCode ? getStationLabel(stationCode) : t('history.trend.finish')}
            onPress={() => onChange(stationCode)}
            style={[styles.option, isSelected && { backgroundColor: withOpacity(accent, 0.18) }]}
          >
            <MetricIcon size={22} color={colors[isSelected ? accent : 'secondaryText']} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls from edge to edge of the card.
  scrollView: { marginHorizontal: -spacing.margin, marginBottom: -spacing.sm },
  content: { paddingHorizontal: spacing.gap },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
