import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { SharedData } from './SharedData';

export function ConsentRequest({ title }: { title: ReactNode }) {
  const { t } = useTranslation();
  const consent = useAsyncAction(useStores().coach.setConsent);
  return (
    <Screen
      footer={
        <>
          <FieldError message={consent.hasFailed ? t('common.saveFailed') : undefined} />
          <Button label={t('coach.consent.agree')} onPress={() => consent.run(true)} />
        </>
      }
    >
      {title}
      <Card gap="sm">
        <Text role="heading" variant="section">
          {t('coach.consent.title')}
        </Text>
        <SharedData />
      </Card>
    </Screen>
  );
}
