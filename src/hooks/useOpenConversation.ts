import { useNavigation } from '@react-navigation/native';

import { useFindConversationMutation } from '../store/inboxApi';

import { useMemberId } from './useSession';

interface ConversationOpener {
  openConversation(otherMemberId: string): Promise<void>;
  isOpening: boolean;
}

export function useOpenConversation(): ConversationOpener {
  const navigation = useNavigation();
  const memberId = useMemberId();
  const [findConversation, { isLoading }] = useFindConversationMutation();
  return {
    isOpening: isLoading,
    async openConversation(otherMemberId) {
      const id = await findConversation({ memberId, otherMemberId }).unwrap();
      if (id) navigation.navigate('Conversation', { id });
    },
  };
}
