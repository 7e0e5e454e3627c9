import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedPack } from '../../hooks/useCountryPack';
import { useFeedback } from '../../hooks/useFeedback';
import { pickPhoto } from '../../services/device/photos';
import type { OutgoingMessage } from '../../services/messages';
import { OptionPicker } from '../overlay/OptionPicker';
import { IconButton } from '../ui/IconButton';

export type Attachment = Pick<OutgoingMessage, 'photo' | 'guideId'>;

export function AttachButton({ onAttach }: { onAttach(attachment: Attachment): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { showDialog, runWithFeedback } = useFeedback();
  const packQuery = useSelectedPack();
  const [isGuidePickerOpen, setIsGuidePickerOpen] = useState(false);

  async function attachPhoto(): Promise<void> {
    const photo = await pickPhoto();
    if (photo) await onAttach({ photo });
  }

  function openMenu(): void {
    showDialog({
      title: t('chat.attach'),
      actions: [
        { label: t('chat.sendPhoto'), onPress: () => void runWithFeedback(attachPhoto()) },
        { label: t('chat.shareGuide'), onPress: () => setIsGuidePickerOpen(true) },
      ],
    });
  }

  return (
    <>
      <IconButton icon="add" label={t('chat.attach')} variant="tonal" onPress={openMenu} />
      {isGuidePickerOpen && (
        <OptionPicker
          title={t('chat.shareGuide')}
          query={packQuery}
          options={packQuery.currentData?.guides.map(({ id, title }) => ({ value: id, label: title })) ?? []}
          onPressOption={(guideId) => void runWithFeedback(onAttach({ guideId }))}
          onClose={() => setIsGuidePickerOpen(false)}
        />
      )}
    </>
  );
}
