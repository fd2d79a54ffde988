import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRestore } from '../../hooks/useRestore';
import { useStores } from '../../hooks/useStores';
import { DeleteDataRow } from './DeleteDataRow';

export function DataSection() {
  const { t } = useTranslation();
  const { account, dataExport } = useStores();
  const isGuest = useStore(account.state, state => state.accountId === null);
  const exportJson = useAsyncAction(dataExport.exportJson);
  const exportCsv = useAsyncAction(dataExport.exportCsv);
  const restore = useRestore();
  const isExportTooLarge = useStore(dataExport.state, state => state.isExportTooLarge);
  const exportSizeWarning = isExportTooLarge ? t('settings.data.exportTooLarge') : undefined;

  return (
    <ListGroup
      title={t('settings.data.title')}
      footnote={isGuest ? t('settings.data.guestFootnote') : undefined}
    >
      <ListRow
        icon={FileBraces}
        title={t('settings.data.exportJson')}
        subtitle={t('settings.data.exportJsonHint')}
        error={exportJson.hasFailed ? t('settings.data.exportFailed') : exportSizeWarning}
        disabled={exportJson.isRunning}
        onPress={() => exportJson.run()}
      />
      <ListRow
        icon={FileSpreadsheet}
        title={t('settings.data.exportCsv')}
        subtitle={t('settings.data.exportCsvHint')}
        error={exportCsv.hasFailed ? t('settings.data.exportFailed') : undefined}
        disabled={exportCsv.isRunning}
        onPress={() => exportCsv.run()}
      />
      <ListRow
        icon={FileUp}
        title={t('settings.data.restore')}
        subtitle={t('settings.data.restoreHint')}
        error={restore.error}
        disabled={restore.isRunning}
        onPress={restore.run}
      />
      <DeleteDataRow />
    </ListGroup>
  );
}
