import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import {
  createProfileFormSchema,
  getProfileFormValues,
  type ProfileFormResult,
  type ProfileFormValues,
} from '../domain/profileForm/profileForm';
import type { Profile } from '../domain/schemas/profile';
import { useToday } from './useToday';

export interface ProfileFieldProps {
  control: Control<ProfileFormValues, unknown, ProfileFormResult>;
}

/** The form behind Onboarding (`profile` is null) and Edit Profile. */
export function useProfileForm(profile: Profile | null) {
  const today = useToday();
  return useForm<ProfileFormValues, unknown, ProfileFormResult>({
    resolver: zodResolver(createProfileFormSchema(today, profile?.raceDate ?? null)),
    defaultValues: getProfileFormValues(profile),
    mode: 'onTouched',
  });
}
