import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { PICTOGRAMS } from '../../components/pictograms';
import { TeamTypeField } from '../../components/profile/TeamTypeField';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DIVISIONS, type Division } from '../../domain/course/division';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { colors, radii, spacing } from '../../theme';

const DIVISION_ICONS: Record<Division, Icon> = {
  open: PICTOGRAMS.run,
  pro: PICTOGRAMS.sled_push,
  doubles: PICTOGRAMS.farmers_carry,
  relay: PICTOGRAMS.transition,
};

export function DivisionStep({ control }: ProfileFieldProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { field } = useController({ control, name: 'division' });
  return DIVISIONS.map(division => {
    const isSelected = division === field.value;
    return (
      <Fragment key={division}>
        <Card
          role="radio"
          aria-checked={isSelected}
          accent={isSelected ? 'action' : undefined}
          onPress={() => field.onChange(division)}
          style={[styles.card, isCompact && styles.compact, isSelected && styles.selected]}
        >
          <Row gap="md">
            <IconCircle icon={DIVISION_ICONS[division]} size={isCompact ? 44 : 56} />
            <Column fill>
              <Text variant="section">{t(`common.divisions.${division}`)}</Text>
              <Text variant="secondary" color={isSelected ? 'softText' : 'secondaryText'}>
                {t(`onboarding.division.descriptions.${division}`)}
              </Text>
            </Column>
            {isSelected && (
              <View style={styles.check}>
                <Check size={18} color={colors.onAccent} />
              </View>
            )}
          </Row>
        </Card>
        {isSelected && <TeamTypeField control={control} />}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  card: { paddingVertical: 20, borderWidth: 2, borderColor: 'transparent' },
  compact: { paddingVertical: spacing.gap },
  selected: { borderColor: colors.action },
  check: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.action },
});
