import type { SpeechSynthesizer } from '@saidso/core/ports/speech-synthesizer';

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];
  private endSpeech: (() => void) | undefined;

  get isSpeaking() {
    return this.endSpeech !== undefined;
  }

  /** Speaks until it is stopped. */
  speakText(text: string) {
    this.spokenTexts.push(text);
    return new Promise<void>((resolve) => (this.endSpeech = resolve));
  }

  async stopSpeaking() {
    this.endSpeech?.();
    this.endSpeech = undefined;
  }
}
