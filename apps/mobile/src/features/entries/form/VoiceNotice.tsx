import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { usePermission } from '@/services/usePermission';
import type { VoiceStatus } from './useVoiceCapture';

const FAILURE_MESSAGES = {
  interrupted: 'Listening was interrupted. Your words so far are kept.',
  offline: 'Voice needs a connection on this phone. You can still type.',
  unavailable: 'Voice isn’t available on this phone right now. You can still type.',
};

export function VoiceNotice({ status }: { status: VoiceStatus }): ReactNode {
  const { openSettings } = usePermission('microphone');

  switch (status) {
    case 'finished':
      return null;
    case 'listening':
      return (
        <Notice tone="primary" icon="waveform" message="Listening… Pause or tap stop to finish." />
      );
    case 'permission_denied':
      return (
        <Notice
          icon="microphone-off"
          title="Microphone access is off"
          message="To log by voice, allow the microphone and speech recognition. You can still type."
          action={{ label: 'Open settings', onPress: openSettings }}
          isAlert
        />
      );
    default:
      return <Notice icon="microphone-off" message={FAILURE_MESSAGES[status]} isAlert />;
  }
}
