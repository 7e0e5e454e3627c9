import { Share } from 'react-native';

import { useFeedback } from './useFeedback';

export function useShareText(): (message: string) => void {
  const { runWithFeedback } = useFeedback();
  return (message) => void runWithFeedback(Share.share({ message }));
}
