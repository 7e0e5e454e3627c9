import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterByAudience, rankForMovers } from '../../../models/articles';
import { type Audience, AUDIENCES } from '../../../models/content';
import { ArticleCard } from '../../components/guidance/ArticleCard';
import { Screen } from '../../components/layout/Screen';
import { ItemList } from '../../components/lists/ItemList';
import { FilterTabs } from '../../components/ui/Chips';
import { Pill } from '../../components/ui/Pill';
import { useCountryPack } from '../../hooks/useCountryPack';
import { useMove } from '../../hooks/usePlan';
import { useCountryCode } from '../../hooks/useSession';

export function BenefitsScreen(): ReactNode {
  const { t } = useTranslation();
  const countryCode = useCountryCode();
  const query = useCountryPack(countryCode);
  const { movers } = useMove(countryCode);
  const [audience, setAudience] = useState<Audience>();
  const options = AUDIENCES.filter((value) => value !== 'all').map((value) => ({
    value,
    label: t(`benefits.audiences.${value}`),
  }));
  return (
    <Screen
      title={t('benefits.title')}
      headerContent={<FilterTabs options={options} value={audience} onChange={setAudience} />}
    >
      <ItemList
        query={query}
        items={rankForMovers(filterByAudience(query.currentData?.benefits ?? [], audience), movers)}
        empty={{ icon: 'volunteer-activism', title: t('articles.emptyTitle'), hint: t('articles.emptyHint') }}
        renderItem={(benefit) => (
          <ArticleCard testID="benefit-card" kind="benefit" article={benefit} countryCode={countryCode}>
            {benefit.visaWarning && (
              <Pill tone="warning" icon="warning-amber" label={t('benefits.visaWarning')} />
            )}
          </ArticleCard>
        )}
      />
    </Screen>
  );
}
