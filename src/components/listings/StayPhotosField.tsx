import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_STAY_PHOTO_COUNT, type StayForm, type StayFormInput } from '../../../models/stays';
import { useFeedback } from '../../hooks/useFeedback';
import { pickPhoto } from '../../services/device/photos';
import { createId } from '../../services/firebase/writes';
import { RADIUS } from '../../theme/tokens';
import { FieldFrame } from '../form/FieldFrame';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Photo } from '../ui/Photo';
import { Row } from '../ui/Stack';

export function StayPhotosField({
  control,
}: {
  control: Control<StayFormInput, unknown, StayForm>;
}): ReactNode {
  const { t } = useTranslation();
  const { runWithFeedback } = useFeedback();
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;

  async function addPhoto(): Promise<void> {
    const photo = await pickPhoto();
    if (photo) onChange([...photos, { ...photo, id: createId() }]);
  }

  return (
    <FieldFrame label={t('stays.photos')} counter={`${photos.length}/${MAX_STAY_PHOTO_COUNT}`}>
      <Row isWrapping>
        {photos.map(({ id, thumbnail }) => (
          <View key={id} style={styles.tile}>
            <Photo base64={thumbnail} label={t('common.photo')} style={StyleSheet.absoluteFill} />
            <IconButton
              icon="close"
              label={t('common.removePhoto')}
              variant="overlay"
              onPress={() => onChange(photos.filter((photo) => photo.id !== id))}
            />
          </View>
        ))}
      </Row>
      {photos.length < MAX_STAY_PHOTO_COUNT && (
        <Button
          label={t('stays.addPhoto')}
          icon="add-photo-alternate"
          variant="tonal"
          isCompact
          onPress={() => runWithFeedback(addPhoto())}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: { width: 96, height: 96, alignItems: 'flex-end', borderRadius: RADIUS.control, overflow: 'hidden' },
});
