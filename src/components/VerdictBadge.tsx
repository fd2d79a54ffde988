import { useTranslation } from 'react-i18next';

import type { Verdict } from '../domain/prediction/verdict';
import type { Accent } from '../theme';
import { Badge } from './Badge';

const VERDICT_COLORS: Record<Verdict, Accent> = {
  ambitious: 'station',
  realistic: 'run',
  comfortable: 'action',
};

interface VerdictBadgeProps {
  verdict: Verdict;
  /** Shows "Realistic" in place of "Realistic target". */
  isShort?: boolean;
}

export function VerdictBadge({ verdict, isShort }: VerdictBadgeProps) {
  const { t } = useTranslation();
  const label = t(`predictor.${isShort ? 'verdicts' : 'verdictBadges'}.${verdict}`);
  return <Badge label={label} color={VERDICT_COLORS[verdict]} />;
}
