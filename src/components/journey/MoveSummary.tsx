import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Move } from '../../../models/journey';
import { useFormatter } from '../../hooks/useLanguage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SplitRow } from '../ui/Stack';

export function MoveSummary({ countryCode, move }: { countryCode: string; move: Move }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatList } = useFormatter();
  const kinds = formatList(move.movers.map((mover) => t(`movers.${mover}`))) || t('move.general');
  const arrival = move.arrival ? ` · ${t('move.arrivalOn', { date: formatDate(move.arrival) })}` : '';
  return (
    <SplitRow>
      <AppText variant="detail" color="secondary" style={styles.text}>
        {kinds + arrival}
      </AppText>

      <Button
        label={t('move.change')}
        icon="tune"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('MoveForm', { countryCode })}
      />
    </SplitRow>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexBasis: '55%' } });
