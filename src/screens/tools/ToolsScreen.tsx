import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Card } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import type { ScreenProps } from '../../navigation/types';

const TOOLS = [
  { route: 'Translate', name: 'translate', icon: 'translate', tone: 'primary' },
  { route: 'History', name: 'history', icon: 'history', tone: 'teal' },
  { route: 'Currency', name: 'currency', icon: 'currency-exchange', tone: 'success' },
] as const;

export function ToolsScreen({ navigation }: ScreenProps<'Tools'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tools.title')}>
      <ScrollContent>
        {TOOLS.map(({ route, name, icon, tone }) => (
          <Card key={route}>
            <LinkRow
              icon={icon}
              tone={tone}
              title={t(`${name}.title`)}
              detail={t(`${name}.tagline`)}
              onPress={() => navigation.navigate(route)}
            />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
