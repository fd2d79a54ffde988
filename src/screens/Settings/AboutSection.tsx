import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('settings.about.title')} footnote={t('settings.about.credit')}>
      <ListRow
        icon={ShieldCheck}
        title={t('settings.about.privacy')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
      <ListRow
        icon={FileText}
        title={t('settings.about.terms')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
    </ListGroup>
  );
}
