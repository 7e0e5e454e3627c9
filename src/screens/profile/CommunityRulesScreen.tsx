import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Card } from '../../components/ui/Card';
import { ListItemText } from '../../components/ui/ListItemText';
import { Notice } from '../../components/ui/Notice';

const RULES = ['respect', 'noMoney', 'privacy', 'experience', 'listings', 'age'] as const;

export function CommunityRulesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('rules.title')}>
      <ScrollContent>
        <Card>
          {RULES.map((rule, index) => (
            <ListItemText key={rule} number={index + 1}>
              {t(`rules.${rule}`)}
            </ListItemText>
          ))}
        </Card>
        <Notice icon="flag" text={t('rules.enforcement')} />
        <Notice tone="neutral" text={t('members.badgeNote')} />
      </ScrollContent>
    </Screen>
  );
}
