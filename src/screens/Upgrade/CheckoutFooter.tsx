import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Offer } from '../../domain/tiers/offers';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import type { PurchaseOutcome } from '../../stores/subscriptionStore';
import { sizes, spacing } from '../../theme';

interface LinkProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

function FooterLink({ label, ...touchableProps }: LinkProps) {
  return (
    <Touchable {...touchableProps} style={styles.link}>
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
    </Touchable>
  );
}

function OutcomeNotice({ outcome }: { outcome: PurchaseOutcome | null }) {
  const { t } = useTranslation();
  const proofStatus = useStore(useStores().subscription.state, state => state.proofStatus);
  if (outcome === null || outcome === 'cancelled' || outcome === 'subscribed') {
    return (
      proofStatus === 'claimed' && <Notice accent="time" message={t('subscription.claimed')} />
    );
  }
  const isFailure = outcome === 'refused' || outcome === 'invalid';
  return (
    <Notice accent={isFailure ? 'alert' : 'time'} message={t(`subscription.outcomes.${outcome}`)} />
  );
}

/** `offer` is undefined until the store's prices have loaded. */
export function CheckoutFooter({ offer }: { offer: Offer | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subscription } = useStores();
  const isLoadingOffers = useStore(subscription.offersState, ({ status }) => status === 'loading');
  const proofStatus = useStore(subscription.state, state => state.proofStatus);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const action = useAsyncAction(async (task: () => Promise<PurchaseOutcome> | Promise<void>) => {
    setOutcome(null);
    setOutcome((await task()) ?? null);
  });
  // Every purchase is unverified while it runs; only one that stays so needs an explanation.
  const isAwaitingServer = proofStatus === 'unverified' && !action.isRunning;
  const isAlreadyPaid = isAwaitingServer || proofStatus === 'claimed';
  // A background retry can settle the purchase after its outcome was reported.
  const settledOutcome = outcome === 'unverified' ? null : outcome;

  function getMainAction() {
    if (isAwaitingServer) {
      return { label: t('subscription.checkAgain'), task: subscription.retryVerification };
    }
    if (proofStatus === 'claimed') {
      return { label: t('subscription.moveSubscription'), task: subscription.restore };
    }
    if (!offer) {
      const label = isLoadingOffers ? t('subscription.subscribe') : t('common.retry');
      return { label, task: subscription.loadOffers };
    }
    const { period, trial } = offer;
    return {
      label: trial
        ? t(`subscription.startTrial.${trial.unit}`, { count: trial.count })
        : t('subscription.subscribe'),
      task: () => subscription.purchase(period),
    };
  }

  const { label, task } = getMainAction();
  return (
    <>
      <OutcomeNotice outcome={isAwaitingServer ? 'unverified' : settledOutcome} />
      <Button
        label={action.isRunning ? t('subscription.working') : label}
        isLoading={action.isRunning}
        disabled={isLoadingOffers}
        onPress={() => action.run(task)}
      />
      <Column style={styles.terms}>
        {offer && !isAlreadyPaid && (
          <Text variant="caption" color="secondaryText" align="center">
            {t(offer.trial ? 'subscription.renewalAfterTrial' : 'subscription.renewal', {
              price: t(`subscription.prices.${offer.period}`, { price: offer.displayPrice }),
            })}
          </Text>
        )}
        <Row wrap justify="center">
          <FooterLink
            label={t('subscription.restore')}
            disabled={action.isRunning}
            onPress={() => action.run(subscription.restore)}
          />
          {(['terms', 'privacy'] as const).map(document => (
            <FooterLink
              key={document}
              label={t(`subscription.${document}`)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already leave space below their text.
  terms: { marginBottom: -spacing.md },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.gap },
});
