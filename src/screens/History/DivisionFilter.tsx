import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { DIVISIONS, type Division } from '../../domain/course/division';
import { spacing } from '../../theme';

interface DivisionFilterProps {
  /** Null selects every division. */
  value: Division | null;
  onChange: (division: Division | null) => void;
}

export function DivisionFilter({ value, onChange }: DivisionFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('common.division')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Chip
        label={t('history.allDivisions')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {DIVISIONS.map(division => (
        <Chip
          key={division}
          label={t(`common.divisions.${division}`)}
          isSelected={value === division}
          onPress={() => onChange(division)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls from edge to edge of the screen.
  scrollView: { marginHorizontal: -spacing.margin },
  content: { gap: 6, paddingHorizontal: spacing.margin },
});
