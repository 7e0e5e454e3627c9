import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../theme/tokens';
import { PhotoViewer } from '../overlay/PhotoViewer';
import { Photo } from '../ui/Photo';
import { Touchable } from '../ui/Touchable';

import { useChat } from './ChatContext';

interface PhotoAttachmentProps {
  messageId: string;
  thumbnail: string;
  onLongPress?(): void;
}

export function PhotoAttachment({ messageId, thumbnail, onLongPress }: PhotoAttachmentProps): ReactNode {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const path = `conversations/${useChat().conversationId}/photos/${messageId}`;
  return (
    <>
      <Touchable
        onLongPress={onLongPress}
        aria-label={t('common.openPhoto')}
        onPress={() => setIsViewerOpen(true)}
      >
        <Photo base64={thumbnail} style={styles.thumbnail} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer path={path} thumbnail={thumbnail} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 200, height: 160, borderRadius: RADIUS.control } });
