import { format } from 'date-fns/format';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { toLocalDate } from '../../domain/time/localDate';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../locales/format';
import type { SyncState } from '../../stores/syncStore';
import { colors, sizes } from '../../theme';

const APPEARANCES = {
  upToDate: { icon: CloudCheck, iconColor: 'action' },
  syncing: { icon: CloudUpload, iconColor: 'run' },
  waiting: { icon: CloudUpload, iconColor: 'run' },
  offline: { icon: CloudOff, iconColor: 'secondaryText' },
  failed: { icon: CloudAlert, iconColor: 'alert' },
} as const;

function getBackupStatus(sync: SyncState, isOnline: boolean): keyof typeof APPEARANCES {
  if (!isOnline) {
    return 'offline';
  }
  if (sync.status !== 'idle') {
    return sync.status;
  }
  if (sync.refusedCount > 0) {
    return 'failed';
  }
  return sync.pendingCount > 0 ? 'waiting' : 'upToDate';
}

export function BackupStatusRow() {
  const { t } = useTranslation();
  const { sync } = useStores().account;
  const syncState = useStore(sync.state);
  const today = useToday();
  const status = getBackupStatus(syncState, useIsOnline());
  const { lastBackupAt, pendingCount, unreadableCount } = syncState;

  function describeLastBackup() {
    if (lastBackupAt === null) {
      return t('account.backup.never');
    }
    const date = toLocalDate(lastBackupAt);
    const time = format(lastBackupAt, t('account.backup.timeFormat'));
    return date === today
      ? t('account.backup.lastToday', { time })
      : t('account.backup.lastOnDate', { date: formatDate(date, 'date'), time });
  }

  const detailLines = [
    describeLastBackup(),
    pendingCount > 0 && t('account.backup.pending', { count: pendingCount }),
    status === 'failed' && t('account.backup.willRetry'),
  ];
  const control =
    status === 'syncing' ? (
      <ActivityIndicator color={colors.secondaryText} style={{ width: sizes.touchTarget }} />
    ) : (
      <IconButton
        icon={RefreshCw}
        label={t('account.backup.backUpNow')}
        onPress={() => void sync.syncNow()}
      />
    );

  return (
    <ListRow
      {...APPEARANCES[status]}
      title={t(`account.backup.${status}`)}
      subtitle={detailLines.filter(Boolean).join('\n')}
      trailing={status !== 'offline' && control}
      error={
        unreadableCount > 0 ? t('account.backup.unreadable', { count: unreadableCount }) : undefined
      }
    />
  );
}
