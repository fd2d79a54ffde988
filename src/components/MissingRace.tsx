import { useNavigation } from '@react-navigation/native';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';

/** The whole screen for a route whose race no longer exists. */
export function MissingRace() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationBar />}>
      <EmptyState
        icon={FlagOff}
        color="secondaryText"
        title={t('raceDetail.missing.title')}
        message={t('raceDetail.missing.message')}
      >
        <Button label={t('raceDetail.missing.action')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
