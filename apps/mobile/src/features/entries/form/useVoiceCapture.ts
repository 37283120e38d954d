import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { playHaptic } from '@/hooks/haptics';
import { useServices } from '@/services/servicesContext';
import type { SpeechEndReason } from '@/services/speech';
import { useForegroundListener } from '@/services/useForegroundListener';
import { usePermission } from '@/services/usePermission';
import { recognizeUntilSilence } from './recognizeUntilSilence';

export type VoiceStatus = 'listening' | SpeechEndReason;

interface VoiceCapture {
  status: VoiceStatus;
  /** `onTranscript` receives the whole transcript so far, and is not called after an unmount. */
  startCapture: (onTranscript: (transcript: string) => void) => void;
  stopCapture: () => void;
}

/** Stops on silence, and when the screen or the app is left. */
export function useVoiceCapture(): VoiceCapture {
  const { speech } = useServices();
  const permission = usePermission('microphone');
  const [status, setStatus] = useState<VoiceStatus>('finished');
  const isMountedRef = useRef(false);
  const stopCapture = useCallback(() => speech.stopRecognition(), [speech]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  useFocusEffect(useCallback(() => stopCapture, [stopCapture]));
  useForegroundListener((isForeground) => {
    if (!isForeground) stopCapture();
  });

  const [startCapture] = useAsyncAction(async (onTranscript: (transcript: string) => void) => {
    if (!(await permission.requestPermission())) return setStatus('permission_denied');

    setStatus('listening');
    playHaptic('impact');
    recognizeUntilSilence(speech, {
      onTranscript(transcript) {
        if (isMountedRef.current) onTranscript(transcript);
      },
      onEnd(reason) {
        // The permission was just granted, so a denial now is a system restriction.
        setStatus(reason === 'permission_denied' ? 'unavailable' : reason);
      },
    });
  });

  const isDenialObsolete = status === 'permission_denied' && permission.status === 'granted';
  return { status: isDenialObsolete ? 'finished' : status, startCapture, stopCapture };
}
