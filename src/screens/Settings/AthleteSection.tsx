import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import UserRound from 'lucide-react-native/icons/user-round';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PickerRow } from '../../components/PickerRow';
import { SwitchRow } from '../../components/SwitchRow';
import { UNIT_SYSTEMS } from '../../domain/units/units';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProfile } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { joinDetails } from '../../locales/format';
import { getCategoryLabel } from '../../locales/labels';

export function AthleteSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences, profile: profileStore } = useStores();
  const profile = useProfile();
  const isSpeechMuted = useStore(preferences.state, state => state.isSpeechMuted);
  const updateProfile = useAsyncAction(profileStore.updateProfile);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={UserRound}
          title={t('settings.profile.title')}
          subtitle={joinDetails(
            getCategoryLabel(profile),
            t(`settings.profile.sexes.${profile.sex}`),
            String(profile.birthYear),
          )}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <PickerRow
          icon={Ruler}
          title={t('settings.units')}
          options={UNIT_SYSTEMS.map(value => ({
            value,
            label: t(`settings.unitSystems.${value}`),
          }))}
          value={profile.units}
          onChange={units => updateProfile.run({ units })}
        />
        <SwitchRow
          icon={Volume2}
          title={t('settings.spokenCues')}
          isOn={!isSpeechMuted}
          onChange={isOn => preferences.setSpeechMuted(!isOn)}
        />
      </ListGroup>
      {updateProfile.hasFailed && <Notice accent="alert" message={t('common.saveFailed')} />}
    </>
  );
}
