import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type JourneyItem, MAX_ITEM_TITLE_LENGTH, ownItemFormSchema } from '../../../models/journey';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Button } from '../../components/ui/Button';
import { useAppForm } from '../../hooks/useAppForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useMemberCollection } from '../../hooks/useMemberCollection';
import { useCountryCode } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { deleteOwnItem, saveOwnItem } from '../../store/journeyThunks';

export function JourneyItemFormScreen({ route }: ScreenProps<'JourneyItemForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useMemberCollection('journeyItems');
  const itemId = route.params?.id;
  if (!itemId) return <ItemForm />;
  const currentData = query.items.find(({ id }) => id === itemId) ?? (query.currentData && null);
  return (
    <QueryScreen title={t('journey.editItem')} query={{ ...query, currentData }}>
      {(item) => <ItemForm item={item} />}
    </QueryScreen>
  );
}

function ItemForm({ item }: { item?: JourneyItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showDialog, runWithFeedback } = useFeedback();
  const selectedCountryCode = useCountryCode();
  const form = useAppForm({
    schema: ownItemFormSchema,
    defaultValues: { title: item?.title ?? '', dueDate: item?.dueDate ?? '' },
    onSubmit: (values) => dispatch(saveOwnItem(item?.countryCode ?? selectedCountryCode, values, item?.id)),
  });

  function confirmDelete({ id, title }: JourneyItem): void {
    function deleteItem(): void {
      navigation.goBack();
      void runWithFeedback(dispatch(deleteOwnItem(id)));
    }
    showDialog({
      title: t('journey.deleteItem'),
      message: title,
      actions: [{ label: t('common.delete'), isDestructive: true, onPress: deleteItem }],
    });
  }

  return (
    <FormScreen
      title={t(item ? 'journey.editItem' : 'journey.newItem')}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('journey.itemTitle')}
        lengthLimit={MAX_ITEM_TITLE_LENGTH}
        autoFocus={!item}
        onSubmitEditing={form.submit}
      />
      <DateField control={form.control} name="dueDate" label={t('journey.itemDate')} />
      {item && (
        <Button
          label={t('common.delete')}
          icon="delete"
          variant="danger"
          isCompact
          onPress={() => confirmDelete(item)}
        />
      )}
    </FormScreen>
  );
}
