import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Profile, profileFormSchema } from '../../../models/member';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useLanguage';
import { useMemberId } from '../../hooks/useSession';
import { useProfileQuery, useUpdateProfileMutation } from '../../store/memberApi';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('profile.edit')} query={useProfileQuery(useMemberId())}>
      {(profile) => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const { listNameOptions } = useFormatter();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useAppForm({
    schema: profileFormSchema,
    defaultValues: profile,
    onSubmit: (values) => updateProfile({ memberId, form: values }).unwrap(),
  });
  const countryOptions = [{ value: '', label: t('profile.noHomeCountry') }, ...listNameOptions('countries')];
  return (
    <FormScreen title={t('profile.edit')} form={form} submitLabel={t('common.save')}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
      />
      <PickerField
        control={form.control}
        name="homeCountry"
        label={t('profile.homeCountry')}
        hint={t('profile.homeCountryHint')}
        options={countryOptions}
      />
      <PickerField
        control={form.control}
        name="languages"
        label={t('profile.languages')}
        hint={t('profile.languagesHint')}
        options={listNameOptions('languages')}
      />
    </FormScreen>
  );
}
