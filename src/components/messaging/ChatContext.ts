import { createContext, useContext } from 'react';

interface Chat {
  conversationId: string;
  otherMemberName: string;
  /** `undefined` when the conversation takes no new message. */
  startReply?(messageId: string): void;
}

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  const chat = useContext(ChatContext);
  if (!chat) throw new Error('useChat needs a ChatContext provider');
  return chat;
}
