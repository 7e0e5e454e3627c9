import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../models/member';
import { mentorOfferSchema } from '../../../models/mentors';
import { ChipField } from '../../components/form/ChipField';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerField } from '../../components/form/PickerField';
import { useTopicOptions } from '../../components/guidance/useContentOptions';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAppForm } from '../../hooks/useAppForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useLanguage';
import { useCountryCode, useMemberId } from '../../hooks/useSession';
import { useCountriesQuery } from '../../store/contentApi';
import { useProfileQuery } from '../../store/memberApi';
import { useSetMentorOfferMutation } from '../../store/mentorApi';

export function MentorOfferFormScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('mentoring.title')} query={useProfileQuery(useMemberId())}>
      {(profile) => <MentorOfferForm profile={profile} />}
    </QueryScreen>
  );
}

function MentorOfferForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runWithFeedback } = useFeedback();
  const { listNameOptions } = useFormatter();
  const countryCode = useCountryCode();
  const countryCodes = useCountriesQuery().currentData?.map(({ code }) => code) ?? [countryCode];
  const [saveOffer] = useSetMentorOfferMutation();
  const [removeOffer, removal] = useSetMentorOfferMutation();
  const form = useAppForm({
    schema: mentorOfferSchema,
    defaultValues: {
      languages: profile.languages,
      expertise: profile.mentorExpertise,
      countries: profile.mentorCountries.length > 0 ? profile.mentorCountries : [countryCode],
    },
    onSubmit: (offer) => saveOffer({ offer }).unwrap(),
  });

  async function stopMentoring(): Promise<void> {
    if (await runWithFeedback(removeOffer({ offer: null }).unwrap(), t('mentoring.stopped')))
      navigation.goBack();
  }

  return (
    <FormScreen
      title={t('mentoring.title')}
      form={form}
      submitLabel={t(profile.isMentor ? 'common.save' : 'mentoring.start')}
      successText={t('mentoring.listed')}
    >
      <Notice icon="diversity-3" text={t('mentoring.intro')} />
      <PickerField
        control={form.control}
        name="languages"
        label={t('profile.languages')}
        options={listNameOptions('languages')}
      />
      <ChipField
        control={form.control}
        name="expertise"
        label={t('mentoring.expertise')}
        options={useTopicOptions()}
      />
      <ChipField
        control={form.control}
        name="countries"
        label={t('mentoring.countries')}
        options={listNameOptions('countries', countryCodes)}
      />
      {profile.isMentor && (
        <Button
          label={t('mentoring.stop')}
          variant="danger"
          isCompact
          isLoading={removal.isLoading}
          onPress={stopMentoring}
        />
      )}
    </FormScreen>
  );
}
