import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { useStores } from '../../hooks/useStores';

export function UnreadableDataNotice() {
  const { t } = useTranslation();
  const count = useStore(useStores().dataExport.state, state => state.unreadableCount);
  return count > 0 && <Notice accent="time" message={t('recovery.unreadable', { count })} />;
}
