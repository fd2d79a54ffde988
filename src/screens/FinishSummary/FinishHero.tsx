import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { IconCircle } from '../../components/IconCircle';
import { LiveFigure } from '../../components/live/LiveFigure';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { findDraftProblem, type RaceDraft } from '../../domain/liveRace/raceDraft';
import { formatDuration } from '../../domain/time/formatDuration';
import { useIsCompact } from '../../hooks/useIsCompact';
import { getCategoryLabel } from '../../locales/labels';
import { colors, radii, spacing } from '../../theme';
import { Confetti } from './Confetti';

const BADGE_SIZE = 64;

interface FinishHeroProps {
  draft: RaceDraft;
  isNewPersonalBest: boolean;
}

function getHeadline({ draft, isNewPersonalBest }: FinishHeroProps) {
  const problem = findDraftProblem(draft);
  if (problem !== null) {
    return problem.type === 'endedEarly' ? 'endedEarly' : 'needsCheck';
  }
  return isNewPersonalBest ? 'personalBest' : draft.race.raceType;
}

/** Reanimated skips entering animations when Reduce Motion is on. */
function TrophyBadge() {
  return (
    <Animated.View aria-hidden entering={ZoomIn.springify()} style={styles.trophy}>
      <Confetti />
      <Trophy size={BADGE_SIZE / 2} color={colors.onAccent} />
    </Animated.View>
  );
}

export function FinishHero(props: FinishHeroProps) {
  const { t } = useTranslation();
  const { race } = props.draft;
  const headline = getHeadline(props);
  const hasProblem = headline === 'endedEarly' || headline === 'needsCheck';
  const color = hasProblem ? 'station' : 'action';
  return (
    <Column align="center" style={styles.hero}>
      {headline === 'personalBest' ? (
        <TrophyBadge />
      ) : (
        <IconCircle icon={hasProblem ? TriangleAlert : Flag} color={color} size={BADGE_SIZE} />
      )}
      <Text role="heading" variant="section" color={color} align="center" style={styles.headline}>
        {t(`finish.headline.${headline}`)}
      </Text>
      <LiveFigure fontSize={useIsCompact() ? 62 : 76} color="time">
        {formatDuration(race.totalSec)}
      </LiveFigure>
      <Text variant="secondary" color="secondaryText">
        {getCategoryLabel(race)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.sm },
  headline: { marginTop: spacing.gap },
  trophy: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
});
