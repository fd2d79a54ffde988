import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';

/** Replaces the navigator after a render error. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const exportJson = useAsyncAction(useStores().dataExport.exportJson);
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        color="time"
        title={t('recovery.crash.title')}
        message={t('recovery.crash.message')}
      >
        <Button label={t('recovery.crash.restart')} onPress={() => resetErrorBoundary()} />
        <Button
          variant="secondary"
          label={t('settings.data.exportJson')}
          isLoading={exportJson.isRunning}
          onPress={() => exportJson.run()}
        />
        {exportJson.hasFailed && <FieldError message={t('settings.data.exportFailed')} />}
      </EmptyState>
    </Screen>
  );
}
