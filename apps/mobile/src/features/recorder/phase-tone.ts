import type { CapturePhase } from '@saidso/core/recording/capture/audio-capture';

import type { Tone } from '../../theme/tone';

export const TONE_BY_CAPTURE_PHASE: Record<CapturePhase, Tone> = {
  recording: 'danger',
  paused: 'warning',
  interrupted: 'warning',
  stopped: 'primary',
};
