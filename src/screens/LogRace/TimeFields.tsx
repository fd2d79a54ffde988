import Timer from 'lucide-react-native/icons/timer';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { PICTOGRAMS } from '../../components/pictograms';
import { RelayAssignment } from '../../components/RelayAssignment';
import { SegmentIcon } from '../../components/SegmentIcon';
import { Text } from '../../components/Text';
import {
  isAssigned,
  SPLIT_SEGMENTS,
  type RaceFormValues,
} from '../../domain/raceForm/raceFormValues';
import { getSegmentLabel } from '../../locales/labels';
import { colors } from '../../theme';
import { TimeRow } from './TimeRow';

export function TimeFields({
  form: { control, setFocus },
}: {
  form: UseFormReturn<RaceFormValues>;
}) {
  const { t } = useTranslation();
  const [hasSplits, division, assignedSegments] = useWatch({
    control,
    name: ['hasSplits', 'division', 'assignedSegments'],
  });
  const isRelay = division === 'relay';
  const isOwnSegment = (index: number) => isAssigned({ division, assignedSegments }, index);

  function focusAfter(segmentIndex: number) {
    const next = SPLIT_SEGMENTS.find(({ index }) => index > segmentIndex && isOwnSegment(index));
    setFocus(next ? `splitTexts.${next.index}` : 'transitionTotalText');
  }

  const splitsHint = t(isRelay ? 'logRace.teamTotalHint' : 'logRace.totalHint');
  const totalRow = (
    <TimeRow
      control={control}
      name="totalText"
      icon={<Timer size={24} color={colors.time} />}
      label={t('logRace.total')}
      hint={hasSplits ? splitsHint : t('logRace.totalKeypadHint')}
    />
  );
  if (!hasSplits) {
    return <Card>{totalRow}</Card>;
  }

  return (
    <>
      {isRelay && (
        <Controller
          control={control}
          name="assignedSegments"
          render={({ field, fieldState }) => (
            <RelayAssignment
              assignedSegments={field.value}
              onChange={field.onChange}
              error={fieldState.invalid ? t('common.relay.noRounds') : undefined}
            />
          )}
        />
      )}
      <Card gap="sm">
        <Text variant="caption" color="secondaryText">
          {t('logRace.keypadHint')}
        </Text>
        {SPLIT_SEGMENTS.map(({ index }) => (
          <TimeRow
            key={index}
            control={control}
            name={`splitTexts.${index}`}
            icon={<SegmentIcon segmentIndex={index} isMuted={!isOwnSegment(index)} />}
            label={getSegmentLabel(index)}
            hint={isOwnSegment(index) ? undefined : t('logRace.teammateHint')}
            isMuted={!isOwnSegment(index)}
            onNext={() => focusAfter(index)}
          />
        ))}
      </Card>
      <Card gap="sm">
        <TimeRow
          control={control}
          name="transitionTotalText"
          icon={<PICTOGRAMS.transition color={colors.transition} />}
          label={t('common.segmentKindTotals.transition')}
          hint={t('logRace.transitionsHint')}
          onNext={() => setFocus('totalText')}
        />
        {totalRow}
      </Card>
    </>
  );
}
