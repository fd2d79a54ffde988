import { useTranslation } from 'react-i18next';

import { TEAM_TYPES, type TeamType } from '../domain/course/division';
import { SegmentedControl } from './SegmentedControl';

interface TeamTypeControlProps {
  value: TeamType | null;
  onChange: (teamType: TeamType) => void;
}

export function TeamTypeControl(props: TeamTypeControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('common.team')}
      options={TEAM_TYPES.map(value => ({ value, label: t(`common.teamTypes.${value}`) }))}
    />
  );
}
