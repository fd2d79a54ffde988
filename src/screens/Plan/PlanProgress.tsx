import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Session } from '../../domain/schemas/session';
import { countProgress } from '../../domain/training/planQueries';
import { colors, radii } from '../../theme';

export function PlanProgress({ sessions }: { sessions: readonly Session[] }) {
  const { t } = useTranslation();
  const { doneCount, totalCount } = countProgress(sessions);
  if (totalCount === 0) {
    return null;
  }
  return (
    <Row gap="md">
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * doneCount) / totalCount}%` }]} />
      </View>
      <Text variant="caption" color="secondaryText">
        {t('plan.progress', { doneCount, totalCount })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.control },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.action },
});
