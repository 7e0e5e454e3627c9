import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { matchesQuery } from '../../../models/text';
import type { QueryState } from '../../hooks/queryState';
import type { Option } from '../../i18n/formatter';
import { SPACING } from '../../theme/tokens';
import { QueryPlaceholder } from '../states/QueryView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { SearchField } from '../ui/SearchField';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

import { Overlay } from './Overlay';

export interface OptionPickerProps {
  title: string;
  options: Option[];
  /** The query that the options come from, when they may still be loading. */
  query?: QueryState<unknown>;
  selectedValues?: string[];
  /** Keeps the picker open after each choice. */
  isMultiple?: boolean;
  onPressOption(value: string): void;
  onClose(): void;
}

export function OptionPicker(props: OptionPickerProps): ReactNode {
  const { title, options, query, selectedValues = [], isMultiple = false, onPressOption, onClose } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function renderOption({ value, label }: Option): ReactNode {
    const isSelected = selectedValues.includes(value);
    return (
      <Touchable
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        style={styles.option}
        onPress={() => {
          onPressOption(value);
          if (!isMultiple) onClose();
        }}
      >
        <AppText color={isSelected ? 'primary' : 'text'}>{label}</AppText>
        {isSelected && <Icon name="check" color="primary" />}
      </Touchable>
    );
  }

  return (
    <Overlay label={title} onDismiss={onClose} style={styles.card}>
      <Column gap="md" isFlexible style={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <SearchField placeholder={t('common.search')} value={searchText} onChange={setSearchText} />
        <FlatList
          data={options.filter(({ label }) => matchesQuery(label, searchText))}
          keyExtractor={({ value }) => value}
          renderItem={({ item }) => <>{renderOption(item)}</>}
          initialNumToRender={20}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            query && query.currentData === undefined ? (
              <QueryPlaceholder query={query} />
            ) : (
              <AppText color="secondary">{t('common.noMatches')}</AppText>
            )
          }
        />
        <Button
          label={t(isMultiple ? 'common.done' : 'common.cancel')}
          variant="tonal"
          isCompact
          onPress={onClose}
        />
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, maxHeight: 620 },
  content: { padding: SPACING.xl },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
