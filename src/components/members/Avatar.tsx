import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';

import type { MemberCard } from '../../../models/member';
import { useOptionalMemberId } from '../../hooks/useSession';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';
import { FONT } from '../../theme/tokens';
import { IconCircle } from '../ui/Icon';
import { StoredPhoto } from '../ui/Photo';

const TONES: Tone[] = ['primary', 'teal', 'success', 'warning', 'danger'];

interface AvatarProps extends Pick<MemberCard, 'displayName' | 'photoVersion'> {
  /** `null` for a deleted member. */
  id: string | null;
  size?: number;
}

export function Avatar({ id, displayName, photoVersion, size = 40 }: AvatarProps): ReactNode {
  const palette = usePalette();
  const canSeePhotos = useOptionalMemberId() !== null;
  if (!id) return <IconCircle icon="person" tone="neutral" size={size} />;

  const [initial = ''] = Array.from(displayName);
  const tone = TONES[(initial.codePointAt(0) ?? 0) % TONES.length] ?? 'primary';
  return (
    <View aria-hidden style={[styles.avatar, { borderRadius: size / 2 }]}>
      <PaperAvatar.Text
        label={initial.toUpperCase()}
        size={size}
        color={palette.foreground[tone]}
        maxFontSizeMultiplier={1}
        labelStyle={[styles.initial, { fontSize: size * 0.42, lineHeight: size }]}
        style={{ backgroundColor: palette.tint[tone] }}
      />
      {canSeePhotos && photoVersion && (
        <StoredPhoto
          path={`memberPhotos/${id}`}
          version={photoVersion}
          base64={null}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden' },
  initial: { fontFamily: FONT.bold },
});
