import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemberCard } from '../../../models/member';
import { useOptionalMemberId } from '../../hooks/useSession';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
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
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: palette.tint[tone] };
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <AppText
        variant="title"
        color={tone}
        allowFontScaling={false}
        isCentered
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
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
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
