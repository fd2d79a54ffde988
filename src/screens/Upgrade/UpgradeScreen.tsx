import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { BillingPeriod } from '../../domain/schemas/entitlement';
import { useAccess } from '../../hooks/useAccess';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { colors, spacing, tints } from '../../theme';
import { BenefitList } from './BenefitList';
import { CheckoutFooter } from './CheckoutFooter';
import { OfferPicker } from './OfferPicker';

/** The window height that shows the benefits and the prices together, at the default text size. */
const FULL_LAYOUT_HEIGHT = 780;

/** Covers every way to become a subscriber: a purchase, a restore, a late approval or retry. */
function useCloseWhenSubscribed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useServices();
  const isSubscriber = useAccess().tier !== 'free';
  useFocusEffect(
    useCallback(() => {
      if (isSubscriber) {
        toast.show(t('subscription.outcomes.subscribed'));
        navigation.goBack();
      }
    }, [isSubscriber, navigation, t, toast]),
  );
}

export function UpgradeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subscription } = useStores();
  const isOnline = useIsOnline();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height < FULL_LAYOUT_HEIGHT * fontScale;
  const offersState = useStore(subscription.offersState);
  const [period, setPeriod] = useState<BillingPeriod>('yearly');
  const offers = offersState.status === 'ready' ? offersState.offers : [];
  const offer = offers.find(candidate => candidate.period === period) ?? offers[0];

  useCloseWhenSubscribed();
  useEffect(() => void subscription.loadOffers(), [subscription, isOnline]);

  const header = (
    <>
      <LinearGradient colors={[tints.action, colors.canvas]} style={styles.glow} />
      <Row justify="flex-end" style={styles.bar}>
        <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={<CheckoutFooter offer={offer} />}>
      <Column gap="xs" style={styles.heading}>
        <Text role="heading" variant="title" style={!isShort && styles.largeHeadline}>
          {t('subscription.headline')}
        </Text>
        <Text variant="section" weight="semibold" color="action">
          {t('subscription.plus')}
        </Text>
      </Column>
      {/* A short screen has room for only one of the two without scrolling: prices go first. */}
      {!isShort && <BenefitList />}
      <OfferPicker offersState={offersState} selectedPeriod={offer?.period} onSelect={setPeriod} />
      {isShort && <BenefitList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
  bar: { paddingHorizontal: spacing.margin, paddingTop: spacing.sm },
  heading: { paddingHorizontal: spacing.sm },
  largeHeadline: { fontSize: 44, lineHeight: 48, letterSpacing: -1.2 },
});
