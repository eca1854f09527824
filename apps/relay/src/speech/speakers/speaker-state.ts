import { SPEAKER_STATE_HEADER } from '@saidso/contracts/transcribe';

import { VOICE_EMBEDDING_SIZE } from '../../engines/speech/speech-engine';
import { RelayError } from '../../relay-error';
import { MAX_SPEAKER_COUNT } from './assign-speakers';
import { createProfile, type VoiceProfile } from './voice-profile';

// A record is the duration in milliseconds, then one byte for each value of the centroid.
// `MAX_SPEAKER_COUNT` records fit the 8 KiB that reverse proxies allow a header by default.
const DURATION_BYTES = 4;
const RECORD_BYTES = DURATION_BYTES + VOICE_EMBEDDING_SIZE;
const BYTE_SCALE = 255;

/** Bounds the weight of the past, so that a profile follows a voice that moves around a room. */
const MAX_STORED_SECONDS = 300;

function encodeRecord({ centroid, seconds }: VoiceProfile): Buffer {
  const record = Buffer.alloc(RECORD_BYTES);
  record.writeUInt32BE(Math.round(Math.min(seconds, MAX_STORED_SECONDS) * 1000));
  record.set(
    centroid.map((value) => Math.round(value * BYTE_SCALE)),
    DURATION_BYTES,
  );
  return record;
}

export function encodeSpeakerState(speakers: VoiceProfile[]): string | undefined {
  return Buffer.concat(speakers.map(encodeRecord)).toString('base64url') || undefined;
}

export function decodeSpeakerState(state = ''): VoiceProfile[] {
  const bytes = Buffer.from(state, 'base64url');
  const speakerCount = bytes.length / RECORD_BYTES;
  if (!Number.isInteger(speakerCount) || speakerCount > MAX_SPEAKER_COUNT) {
    throw new RelayError(
      'invalid_request',
      `${SPEAKER_STATE_HEADER} must be the speakerState of an earlier response`,
    );
  }
  return Array.from({ length: speakerCount }, (_, index) => {
    const record = bytes.subarray(index * RECORD_BYTES, (index + 1) * RECORD_BYTES);
    return createProfile(
      Float32Array.from(record.subarray(DURATION_BYTES), (byte) => byte / BYTE_SCALE),
      record.readUInt32BE() / 1000,
    );
  });
}
