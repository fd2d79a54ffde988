import { clamp } from 'es-toolkit/math';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { MAX_QUESTION_LENGTH, questionSchema } from '../../domain/coach/protocol';
import type { Race } from '../../domain/schemas/race';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStores } from '../../hooks/useStores';
import { colors, sizes, spacing } from '../../theme';
import { Suggestions } from './Suggestions';

const MAX_LINE_COUNT = 4;
/** What fits a line on the narrowest phone. */
const LINE_LENGTH = 26;

export function Composer({ races }: { races: readonly Race[] }) {
  const { t } = useTranslation();
  const { coach } = useStores();
  const isOnline = useIsOnline();
  const isPending = useStore(coach.state, state => state.pendingQuestionId !== null);
  const [draft, setDraft] = useState('');
  // The draft is cleared only once the question is stored.
  const asking = useAsyncAction(async (question: string) => {
    await coach.ask(question);
    setDraft('');
    Keyboard.dismiss();
  });

  const { length } = draft.trim();
  const canSend = isOnline && !isPending && questionSchema.safeParse(draft).success;
  const sendDraft = () => canSend && asking.run(draft);

  return (
    <>
      {!isOnline && <Notice icon={WifiOff} accent="time" message={t('coach.offline')} />}
      {isOnline && length === 0 && (
        <Suggestions races={races} disabled={isPending} onSelect={asking.run} />
      )}
      {asking.hasFailed && <FieldError message={t('common.saveFailed')} />}
      {length > MAX_QUESTION_LENGTH && (
        <FieldError message={t('coach.composer.tooLong', { length, limit: MAX_QUESTION_LENGTH })} />
      )}
      <Row align="flex-end" style={styles.composer}>
        <Input
          label={t('coach.composer.label')}
          placeholder={t('coach.composer.placeholder')}
          value={draft}
          onChangeText={setDraft}
          multiline
          numberOfLines={clamp(Math.ceil(draft.length / LINE_LENGTH), 1, MAX_LINE_COUNT)}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={sendDraft}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label={t('coach.composer.send')}
          accent={canSend ? 'action' : undefined}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  composer: {
    padding: spacing.xs,
    borderRadius: sizes.touchTarget / 2 + spacing.xs,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    paddingTop: spacing.gap,
    paddingBottom: spacing.gap,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
});
