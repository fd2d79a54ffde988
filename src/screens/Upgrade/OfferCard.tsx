import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getPricePerMonth, type Offer } from '../../domain/tiers/offers';
import { colors, spacing } from '../../theme';

interface OfferCardProps {
  offer: Offer;
  savingPercent: number | null;
  isSelected: boolean;
  onSelect: () => void;
}

/** Uses the device's locale, as the store does for `displayPrice`. */
function formatPricePerMonth(offer: Offer): string {
  const options = { style: 'currency', currency: offer.currencyCode } as const;
  return new Intl.NumberFormat(undefined, options).format(getPricePerMonth(offer));
}

export function OfferCard({ offer, savingPercent, isSelected, onSelect }: OfferCardProps) {
  const { t } = useTranslation();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      accent={isSelected ? 'action' : undefined}
      fill
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row wrap align="flex-start" justify="space-between" style={styles.heading}>
        <Text variant="headline">{t(`subscription.periods.${offer.period}`)}</Text>
        {savingPercent !== null && (
          <Badge label={t('subscription.saving', { percent: savingPercent })} />
        )}
      </Row>
      <Text variant="metric" numberOfLines={1} adjustsFontSizeToFit>
        {offer.displayPrice}
      </Text>
      <Text variant="caption" color={isSelected ? 'softText' : 'secondaryText'}>
        {offer.period === 'yearly'
          ? t('subscription.prices.monthly', { price: formatPricePerMonth(offer) })
          : t('subscription.cancelAnyTime')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.action },
  // Grows, so that both prices stay level when one card's badge wraps.
  heading: { flexGrow: 1, minHeight: spacing.lg, marginBottom: 2 },
});
