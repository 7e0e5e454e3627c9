import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '../../../models/member';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useLanguage';
import { useMemberId } from '../../hooks/useSession';
import { pickPhoto } from '../../services/device/photos';
import { useSetProfilePhotoMutation } from '../../store/memberApi';
import { Avatar } from '../members/Avatar';
import { BadgePills } from '../members/BadgePills';
import { AppText, ContentText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const { getName } = useFormatter();
  const { showDialog, runWithFeedback } = useFeedback();
  const [setProfilePhoto, { isLoading }] = useSetProfilePhotoMutation();
  const savePhoto = (image: string | null): Promise<void> => setProfilePhoto({ memberId, image }).unwrap();

  function openPhotoMenu(): void {
    const chooseAction = {
      label: t('profile.choosePhoto'),
      onPress: () => void runWithFeedback(pickPhoto().then((photo) => photo && savePhoto(photo.thumbnail))),
    };
    const removeAction = {
      label: t('common.removePhoto'),
      isDestructive: true,
      onPress: () => void runWithFeedback(savePhoto(null)),
    };
    showDialog({
      title: t('profile.changePhoto'),
      message: t('profile.photoHint'),
      actions: profile.photoVersion ? [chooseAction, removeAction] : [chooseAction],
    });
  }

  return (
    <Card style={styles.card}>
      <View>
        <Avatar {...profile} id={memberId} size={100} />
        <View style={styles.cameraButton}>
          <IconButton
            icon="photo-camera"
            label={t('profile.changePhoto')}
            variant="filled"
            isDisabled={isLoading}
            onPress={openPhotoMenu}
          />
        </View>
      </View>
      <ContentText variant="headline" isCentered style={styles.name}>
        {profile.displayName}
      </ContentText>
      <Row isWrapping gap="xs" style={styles.pills}>
        <BadgePills badges={profile.badges.map(({ kind }) => kind)} />
        {profile.homeCountry && (
          <Pill tone="neutral" icon="public" label={getName('countries', profile.homeCountry)} />
        )}
        {profile.languages.map((code) => (
          <Pill key={code} tone="neutral" label={getName('languages', code)} />
        ))}
      </Row>
      {profile.badges.length > 0 && (
        <AppText variant="caption" color="secondary" isCentered>
          {t('members.badgeNote')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  cameraButton: { position: 'absolute', bottom: -6, end: -14 },
  name: { alignSelf: 'stretch' },
  pills: { alignSelf: 'stretch', justifyContent: 'center' },
});
