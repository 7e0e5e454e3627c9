import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from 'react-native-gifted-chat';

import { MAX_MESSAGE_LENGTH, type Message } from '../../../models/messaging';
import { countCharacters } from '../../../models/text';
import { useFeedback } from '../../hooks/useFeedback';
import { useTypingSignal } from '../../hooks/useTyping';
import { setDraft } from '../../store/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { queueDraft, queueMessage } from '../../store/outboxThunks';
import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { FONT, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { useInputState } from '../ui/useInputState';

import { AttachButton, type Attachment } from './AttachButton';
import { useChat } from './ChatContext';
import { MessageQuote } from './MessageQuote';
import { getSendKeyProps } from './sendKeyProps';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

export interface ChatComposerProps {
  replyTarget?: Message;
  onCancelReply(): void;
  onQueued(): void;
}

export function ChatComposer({ replyTarget, onCancelReply, onQueued }: ChatComposerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const palette = usePalette();
  const { runWithFeedback } = useFeedback();
  const { conversationId } = useChat();
  const signalTyping = useTypingSignal(conversationId);
  const draft = useAppSelector((state) => state.drafts[conversationId] ?? '');
  const { isFocused, inputStyle, focusHandlers } = useInputState(draft);
  const length = countCharacters(draft.trim());
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = length > 0 && !isTooLong;

  function handleChange(text: string): void {
    dispatch(setDraft({ conversationId, text }));
    if (text) signalTyping();
  }

  function sendDraft(): void {
    if (!canSend) return;
    void runWithFeedback(dispatch(queueDraft(conversationId, replyTarget?.id)).then(onQueued));
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  function sendAttachment(attachment: Attachment): Promise<void> {
    return dispatch(
      queueMessage({ ...attachment, conversationId, text: '', replyToId: replyTarget?.id }),
    ).then(onQueued);
  }

  return (
    <>
      {replyTarget && (
        <Row>
          <Column isFlexible>
            <MessageQuote messageId={replyTarget.id} loadedMessage={replyTarget} />
          </Column>
          <IconButton icon="close" label={t('chat.cancelReply')} onPress={onCancelReply} />
        </Row>
      )}
      {length >= COUNTER_THRESHOLD && (
        <AppText variant="caption" color={isTooLong ? 'danger' : 'secondary'} isCentered>
          {`${length}/${MAX_MESSAGE_LENGTH}`}
          {isTooLong && ` · ${t('form.tooLong', { max: MAX_MESSAGE_LENGTH })}`}
        </AppText>
      )}
      <Row style={styles.row}>
        <AttachButton onAttach={sendAttachment} />
        <Composer
          text={draft}
          textInputProps={{
            ...focusHandlers,
            ...getSendKeyProps(sendDraft),
            placeholder: t('chat.placeholder'),
            placeholderTextColor: palette.foreground.muted,
            onChangeText: handleChange,
            style: [styles.input, inputStyle, isFocused && styles.focusedInput],
          }}
        />
        <IconButton
          icon="send"
          label={t('chat.send')}
          variant="filled"
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { alignItems: 'flex-end' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: MIN_TOUCH_SIZE / 2,
    fontFamily: FONT.regular,
    color: palette.foreground.text,
    backgroundColor: palette.field,
  },
  focusedInput: { boxShadow: `0 0 0 1px ${palette.foreground.primary}` },
}));
