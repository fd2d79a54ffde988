import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../locales/format';
import { CountdownCard } from './CountdownCard';
import { LastRaceCard } from './LastRaceCard';
import { NextSessionCard } from './NextSessionCard';
import { PredictorCard } from './PredictorCard';
import { ShortcutCard } from './ShortcutCard';
import { SignInCard } from './SignInCard';
import { WatchCard } from './WatchCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Screen>
      <LargeTitle
        title={t('home.title')}
        subtitle={formatDate(today, 'weekdayAndDate')}
        action={
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <WatchCard />
      <CountdownCard />
      <NextSessionCard />
      <Row gap="gap" align="stretch">
        <LastRaceCard />
        <PredictorCard />
      </Row>
      <Row gap="gap" align="stretch">
        <ShortcutCard
          icon={Flag}
          title={t('home.setUpRace')}
          subtitle={t('home.setUpRaceHint')}
          onPress={() => navigation.navigate('RaceSetup')}
        />
        <ShortcutCard
          icon={Pencil}
          title={t('home.logRace')}
          subtitle={t('home.logRaceHint')}
          onPress={() => navigation.navigate('LogRace')}
        />
      </Row>
      <SignInCard />
    </Screen>
  );
}
