import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { BillingPeriod } from '../../domain/schemas/entitlement';
import { getSavingPercent } from '../../domain/tiers/offers';
import type { OffersState } from '../../stores/subscriptionStore';
import { colors } from '../../theme';
import { OfferCard } from './OfferCard';

interface OfferPickerProps {
  offersState: OffersState;
  selectedPeriod: BillingPeriod | undefined;
  onSelect: (period: BillingPeriod) => void;
}

export function OfferPicker({ offersState, selectedPeriod, onSelect }: OfferPickerProps) {
  const { t } = useTranslation();
  switch (offersState.status) {
    case 'loading':
      return (
        <Card gap="sm" style={styles.loading}>
          <ActivityIndicator color={colors.secondaryText} />
          <Text variant="caption" color="secondaryText">
            {t('subscription.loadingOffers')}
          </Text>
        </Card>
      );
    case 'offline':
      return <Notice icon={WifiOff} message={t('subscription.outcomes.offline')} />;
    case 'unavailable':
      return <Notice accent="time" message={t('subscription.outcomes.unavailable')} />;
    case 'ready':
      return (
        <Row
          role="radiogroup"
          aria-label={t('subscription.billingPeriod')}
          gap="gap"
          align="stretch"
        >
          {offersState.offers.map(offer => (
            <OfferCard
              key={offer.period}
              offer={offer}
              savingPercent={getSavingPercent(offer, offersState.offers)}
              isSelected={offer.period === selectedPeriod}
              onSelect={() => onSelect(offer.period)}
            />
          ))}
        </Row>
      );
  }
}

const styles = StyleSheet.create({
  // The height of an offer card, so that nothing moves when the prices arrive.
  loading: { minHeight: 106, alignItems: 'center', justifyContent: 'center' },
});
