import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Input } from '../../components/Input';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import {
  parseOfficialResult,
  type PastedTimes,
  type PasteFailure,
} from '../../domain/import/parseOfficialResult';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

interface PasteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onPaste: (times: PastedTimes) => void;
}

function PasteForm({ onPaste }: Pick<PasteSheetProps, 'onPaste'>) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<PasteFailure | 'empty' | null>(null);

  function readResult(resultText: string) {
    const result = parseOfficialResult(resultText);
    if (result.ok || result.reason === 'missingSegments') {
      onPaste(result);
    } else {
      setFailure(resultText.trim() === '' ? 'empty' : result.reason);
    }
  }
  const readClipboard = useAsyncAction(async () => readResult(await clipboard.readText()));
  const shownFailure = failure ?? (readClipboard.hasFailed && text === '' ? 'empty' : null);

  return (
    <>
      <Text variant="secondary" color="softText">
        {t('logRace.paste.instructions')}
      </Text>
      <Input
        label={t('logRace.paste.field')}
        placeholder={t('logRace.paste.placeholder')}
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={newText => {
          setText(newText);
          setFailure(null);
        }}
        style={styles.input}
      />
      {shownFailure && <FieldError message={t(`logRace.paste.failures.${shownFailure}`)} />}
      {text === '' || failure !== null ? (
        <Button
          icon={ClipboardPaste}
          label={t('logRace.paste.fromClipboard')}
          onPress={() => readClipboard.run()}
        />
      ) : (
        <Button label={t('logRace.paste.fill')} onPress={() => readResult(text)} />
      )}
    </>
  );
}

export function PasteSheet({ onPaste, ...sheetProps }: PasteSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('logRace.paste.title')}>
      <PasteForm onPaste={onPaste} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 112, textAlignVertical: 'top' },
});
