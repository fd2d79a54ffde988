import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Entitlement } from '../../domain/schemas/entitlement';
import { toLocalDate } from '../../domain/time/localDate';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { formatDate } from '../../locales/format';
import { colors } from '../../theme';

const STORE_BY_PLATFORM = { ios: 'apple', android: 'google' } as const;

function formatExpiry({ expiresAt }: Entitlement): string {
  return formatDate(toLocalDate(expiresAt), 'date');
}

function SubscriberGroup({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  const { billing, platform, toast } = useServices();
  const { tier, period, store, willRenew } = entitlement;
  const paidExpiryKey = willRenew ? 'renews' : 'ends';
  const expiryKey = tier === 'trial' ? 'trialEnds' : paidExpiryKey;
  // An account can be subscribed through the other platform's store.
  const isManagedHere = store === STORE_BY_PLATFORM[platform];
  const manageHint = t(`subscription.settings.manageElsewhere.${store}`);
  return (
    <ListGroup
      title={t('subscription.settings.title')}
      footnote={isManagedHere ? undefined : manageHint}
    >
      <ListRow
        icon={Zap}
        title={t('subscription.plus')}
        subtitle={t(`subscription.settings.${expiryKey}`, { date: formatExpiry(entitlement) })}
        trailing={tier === 'paid' && <Badge label={t(`subscription.periods.${period}`)} />}
      />
      {isManagedHere && (
        <ListRow
          icon={CreditCard}
          title={t('subscription.settings.manage')}
          onPress={() =>
            void billing.manageSubscription(period).catch(() => toast.show(manageHint))
          }
        />
      )}
    </ListGroup>
  );
}

function FreeGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useServices();
  const { subscription } = useStores();
  const { entitlement, proofStatus } = useStore(subscription.state);
  const restore = useAsyncAction(async () => {
    const outcome = await subscription.restore();
    if (outcome !== 'cancelled') {
      toast.show(t(`subscription.outcomes.${outcome}`));
    }
  });

  function getFootnote() {
    if (proofStatus === 'unverified') {
      return t('subscription.outcomes.unverified');
    }
    if (proofStatus === 'claimed') {
      return t('subscription.settings.claimed');
    }
    return entitlement
      ? t('subscription.settings.ended', { date: formatExpiry(entitlement) })
      : undefined;
  }

  return (
    <ListGroup title={t('subscription.settings.title')} footnote={getFootnote()}>
      <ListRow
        icon={Zap}
        title={t('subscription.settings.freeTitle')}
        subtitle={t('subscription.settings.freeSubtitle')}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <ListRow
        icon={RotateCcw}
        title={t('subscription.restore')}
        trailing={restore.isRunning && <ActivityIndicator color={colors.secondaryText} />}
        disabled={restore.isRunning}
        onPress={() => restore.run()}
      />
    </ListGroup>
  );
}

export function SubscriptionSection() {
  const { access, entitlement } = useStore(useStores().subscription.state);
  return access.tier === 'free' || entitlement === null ? (
    <FreeGroup />
  ) : (
    <SubscriberGroup entitlement={entitlement} />
  );
}
