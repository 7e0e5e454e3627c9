import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesCountry } from '../../../models/countries';
import { Screen } from '../../components/layout/Screen';
import { ItemList } from '../../components/lists/ItemList';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Flag } from '../../components/ui/Flag';
import { Icon } from '../../components/ui/Icon';
import { SearchField } from '../../components/ui/SearchField';
import { Column, Row } from '../../components/ui/Stack';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useLanguage';
import { useOptionalCountryCode } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useCountriesQuery } from '../../store/contentApi';
import { useAppDispatch } from '../../store/hooks';
import { selectCountry } from '../../store/sessionThunks';

export function CountryPickerScreen({ navigation }: ScreenProps<'CountryPicker'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWithFeedback } = useFeedback();
  const { getName } = useFormatter();
  const selectedCode = useOptionalCountryCode();
  const query = useCountriesQuery();
  const [searchText, setSearchText] = useState('');
  const countries = (query.currentData ?? [])
    .map((country) => ({
      ...country,
      id: country.code,
      localName: getName('countries', country.code, country.name),
    }))
    .filter((country) => matchesCountry(country, country.localName, searchText))
    .sort((a, b) => a.localName.localeCompare(b.localName));

  function pickCountry(code: string): void {
    void runWithFeedback(dispatch(selectCountry(code)));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('countries.title')}
      headerContent={
        <SearchField placeholder={t('countries.search')} value={searchText} onChange={setSearchText} />
      }
    >
      <ItemList
        query={query}
        items={countries}
        header={<AppText color="secondary">{t('countries.hint')}</AppText>}
        empty={{ icon: 'public', title: t('common.noMatches'), hint: t('countries.emptyHint') }}
        renderItem={({ code, localName, flagSvg }) => (
          <Card onPress={() => pickCountry(code)}>
            <Row gap="lg">
              <Flag svg={flagSvg} width={48} />
              <Column isFlexible>
                <AppText variant="subtitle">{localName}</AppText>
              </Column>
              {code === selectedCode ? (
                <Icon name="check-circle" color="primary" />
              ) : (
                <Icon name="chevron-right" color="muted" />
              )}
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
