import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { StoredPhoto } from '../ui/Photo';

import { Overlay } from './Overlay';

interface PhotoViewerProps {
  path: string;
  thumbnail: string | null;
  onClose(): void;
}

export function PhotoViewer({ path, thumbnail, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay label={t('common.photo')} onDismiss={onClose} style={styles.viewer}>
      <StoredPhoto
        path={path}
        base64={thumbnail}
        label={t('common.photo')}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.closeButton}>
        <IconButton icon="close" label={t('common.close')} variant="filled" onPress={onClose} />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  viewer: {
    flex: 1,
    width: '100%',
    maxWidth: '100%',
    maxHeight: '100%',
    borderRadius: 0,
    backgroundColor: palette.photoBackdrop,
  },
  closeButton: { position: 'absolute', top: SPACING.lg, end: SPACING.lg },
}));
