import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { rankForMovers } from '../../../models/articles';
import { ArticleCard } from '../../components/guidance/ArticleCard';
import { PhoneNumbers } from '../../components/guidance/PhoneNumbers';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/layout/ScrollContent';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useCountryPack } from '../../hooks/useCountryPack';
import { useMove } from '../../hooks/usePlan';
import { useCountryCode } from '../../hooks/useSession';

export function SafetyScreen(): ReactNode {
  const { t } = useTranslation();
  const countryCode = useCountryCode();
  const { movers } = useMove(countryCode);
  return (
    <Screen title={t('safety.title')}>
      <QueryContent query={useCountryPack(countryCode)}>
        {({ country, scamArticles }) => (
          <>
            <PhoneNumbers kind="emergency" numbers={country.emergencyNumbers} />
            <PhoneNumbers kind="help" numbers={country.emergencyNumbers} />
            <SectionHeading>{t('safety.scams')}</SectionHeading>
            {rankForMovers(scamArticles, movers).map((article) => (
              <ArticleCard
                key={article.id}
                testID="scam-card"
                kind="scam"
                article={article}
                countryCode={countryCode}
              />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
