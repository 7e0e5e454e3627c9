import { useFocusEffect } from '@react-navigation/native';
import * as Speech from 'expo-speech';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasVoiceFor } from '../services/device/voices';

import { useFeedback } from './useFeedback';

interface ReadAloud {
  isSpeaking: boolean;
  startSpeaking(texts: string[], language: string): void;
  stopSpeaking(): void;
}

/** Speaks one text at a time, because Android refuses an utterance of more than about 4,000 characters. */
export function useReadAloud(): ReadAloud {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [isSpeaking, setIsSpeaking] = useState(false);
  // Some engines report a stop as "done" or "error", so callbacks from an earlier run are ignored.
  const runCountRef = useRef(0);

  const stopSpeaking = useCallback(() => {
    runCountRef.current += 1;
    setIsSpeaking(false);
    void Speech.stop();
  }, []);
  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  function reportMissingVoice(run: number): void {
    if (run !== runCountRef.current) return;
    setIsSpeaking(false);
    showToast(t('guides.noVoice'));
  }

  function speakInOrder([text, ...remainingTexts]: string[], language: string, run: number): void {
    if (run !== runCountRef.current) return;
    setIsSpeaking(text !== undefined);
    if (text === undefined) return;
    Speech.speak(text, {
      language,
      // The app's own audio session would follow the iOS silent switch.
      useApplicationAudioSession: false,
      onDone: () => speakInOrder(remainingTexts, language, run),
      onError: () => reportMissingVoice(run),
    });
  }

  async function startSpeaking(texts: string[], language: string): Promise<void> {
    const run = runCountRef.current;
    setIsSpeaking(true);
    if (await hasVoiceFor(language)) speakInOrder(texts.filter(Boolean), language, run);
    else reportMissingVoice(run);
  }

  return { isSpeaking, startSpeaking, stopSpeaking };
}
