import { generateSpeech } from '../../../test/support/speech-audio';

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
export function synthesizePcm(text: string): Promise<Buffer> {
  return generateSpeech(text, 'speech.pcm', {
    trailingSilenceSeconds: 1,
    outputArguments: ['-f', 's16le'],
  });
}
