import { useController, useWatch } from 'react-hook-form';

import { resolveTeamType } from '../../domain/course/division';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { TeamTypeControl } from '../TeamTypeControl';

/** Renders nothing in a singles division. */
export function TeamTypeField({ control }: ProfileFieldProps) {
  const { field } = useController({ control, name: 'teamType' });
  const [division, sex] = useWatch({ control, name: ['division', 'sex'] });
  const teamType = sex && resolveTeamType({ division, sex, teamType: field.value });
  return teamType && <TeamTypeControl value={teamType} onChange={field.onChange} />;
}
