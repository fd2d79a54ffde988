import { useTranslation } from 'react-i18next';

import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AthleteSection } from './AthleteSection';
import { DataSection } from './DataSection';
import { RemindersSection } from './RemindersSection';
import { SensorsSection } from './SensorsSection';
import { SubscriptionSection } from './SubscriptionSection';
import { UnreadableDataNotice } from './UnreadableDataNotice';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationBar title={t('settings.title')} />}>
      <UnreadableDataNotice />
      <AthleteSection />
      <AccountSection />
      <SubscriptionSection />
      <RemindersSection />
      <SensorsSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
