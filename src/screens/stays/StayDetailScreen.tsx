import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ITEM_APPEARANCES } from '../../components/guidance/appearances';
import { DetailLayout } from '../../components/layout/DetailLayout';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { ListingActions } from '../../components/listings/ListingActions';
import { ListingOwner } from '../../components/listings/ListingOwner';
import { StayFacts } from '../../components/listings/StayFacts';
import { LinkedText } from '../../components/members/LinkedText';
import { PhotoViewer } from '../../components/overlay/PhotoViewer';
import { StaleNotice } from '../../components/states/StaleNotice';
import { SectionCard } from '../../components/ui/Card';
import { StoredPhoto } from '../../components/ui/Photo';
import { Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import type { ScreenProps } from '../../navigation/types';
import { useStayQuery } from '../../store/listingApi';
import { RADIUS } from '../../theme/tokens';

export function StayDetailScreen({ route }: ScreenProps<'StayDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useStayQuery(route.params.id);
  const [openPhotoPath, setOpenPhotoPath] = useState<string | null>(null);
  const photoPaths =
    query.currentData?.photos.map((photoId) => `stays/${route.params.id}/photos/${photoId}`) ?? [];
  return (
    <QueryScreen title={t('stays.title')} query={query}>
      {(stay) => (
        <DetailLayout
          {...ITEM_APPEARANCES.stay}
          title={stay.title}
          photo={
            photoPaths[0] ? (
              <StoredPhoto path={photoPaths[0]} base64={stay.thumbnail} style={StyleSheet.absoluteFill} />
            ) : undefined
          }
          footer={<ListingActions type="stay" listing={stay} isOpen={stay.status === 'open'} />}
        >
          <StaleNotice error={query.error} />
          <StayFacts stay={stay} />
          <Row isWrapping>
            {photoPaths.map((path) => (
              <Touchable key={path} aria-label={t('common.openPhoto')} onPress={() => setOpenPhotoPath(path)}>
                <StoredPhoto path={path} base64={null} style={styles.photo} />
              </Touchable>
            ))}
          </Row>
          <SectionCard title={t('stays.rules')}>
            <LinkedText text={stay.rules || t('stays.noRules')} />
          </SectionCard>
          <ListingOwner type="stay" listing={stay} />
          {openPhotoPath && (
            <PhotoViewer path={openPhotoPath} thumbnail={null} onClose={() => setOpenPhotoPath(null)} />
          )}
        </DetailLayout>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ photo: { width: 64, height: 64, borderRadius: RADIUS.control } });
