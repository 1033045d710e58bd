import { useFocusEffect } from '@react-navigation/native';
import { speak, stop, type SpeechOptions } from 'expo-speech';
import { useCallback, useMemo, useRef, useState } from 'react';

import { splitSentences } from '../../domain/text/splitSentences';

const VOICE_OPTIONS: SpeechOptions = {
  // Android reads this as a bare language code, and uses the phone's language for `en-GB`.
  language: 'en',
  // The application's iOS audio session is muted by the silent switch.
  useApplicationAudioSession: false,
};

export type PlaybackStatus = 'idle' | 'playing' | 'paused' | 'finished' | 'failed';

interface LecturePlayback {
  status: PlaybackStatus;
  /** From 0 to 1. */
  spokenFraction: number;
  play: () => void;
  pause: () => void;
}

/**
 * Speaks one sentence at a time, because Android limits the length of an utterance and cannot pause
 * one. Playback pauses when the screen loses focus or the component unmounts.
 */
export function useLecturePlayback(lecture: string): LecturePlayback {
  const sentenceRanges = useMemo(() => splitSentences(lecture), [lecture]);
  const [status, setStatus] = useState<PlaybackStatus>('idle');
  const [sentenceIndex, setSentenceIndex] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);

  function speakFromSentence(index: number, signal: AbortSignal): void {
    if (signal.aborted) return;
    const range = sentenceRanges[index];
    setSentenceIndex(index);
    setStatus(range ? 'playing' : 'finished');
    if (!range) return;
    speak(lecture.slice(range.startIndex, range.endIndex), {
      ...VOICE_OPTIONS,
      onDone: () => speakFromSentence(index + 1, signal),
      onError: () => {
        if (!signal.aborted) setStatus('failed');
      },
    });
  }

  function play(): void {
    controllerRef.current = new AbortController();
    speakFromSentence(status === 'finished' ? 0 : sentenceIndex, controllerRef.current.signal);
  }

  const pause = useCallback(() => {
    if (!controllerRef.current) return;
    controllerRef.current.abort();
    void stop();
    setStatus((currentStatus) => (currentStatus === 'playing' ? 'paused' : currentStatus));
  }, []);

  useFocusEffect(useCallback(() => pause, [pause]));

  return {
    status,
    spokenFraction: sentenceIndex / Math.max(1, sentenceRanges.length),
    play,
    pause,
  };
}
