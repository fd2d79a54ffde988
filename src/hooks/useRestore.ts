import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreFailure } from '../stores/dataExportStore';
import { useAsyncAction } from './useAsyncAction';
import { useStores } from './useStores';

/** Lets the athlete pick an export and restores it. `error` says why the last attempt failed. */
export function useRestore() {
  const { t } = useTranslation();
  const { dataExport } = useStores();
  const [failure, setFailure] = useState<RestoreFailure | null>(null);
  const restore = useAsyncAction(async () => {
    setFailure(null);
    setFailure(await dataExport.restoreFromFile());
  });
  return {
    run: () => restore.run(),
    isRunning: restore.isRunning,
    error: failure === null ? undefined : t(`settings.data.restoreFailures.${failure}`),
  };
}
