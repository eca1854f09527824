import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { synthesizeSpeech } from '../../../test/support/speech-audio';

/** What the host of a meeting can see and do, on either platform. */
export interface FakeMeeting {
  readonly botState: 'absent' | 'waiting' | 'admitted';
  admitBot(): Promise<void>;
  denyBot(): Promise<void>;
  removeBot(): Promise<void>;
  endMeeting(): Promise<void>;
  /** Resolves once the bot has been sent all of the audio. */
  sendAudio(pcm: Buffer, speakerName: string): Promise<void>;
  speakText(speakerName: string, text: string): Promise<void>;
}

/** Returns 16 kHz mono 16-bit PCM. */
export async function synthesizePcm(text: string): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), 'saidso-speech-'));
  try {
    const path = join(directory, 'speech.pcm');
    await synthesizeSpeech(text, path, {
      trailingSilenceSeconds: 1,
      outputArguments: ['-f', 's16le'],
    });
    return await readFile(path);
  } finally {
    await rm(directory, { recursive: true });
  }
}
