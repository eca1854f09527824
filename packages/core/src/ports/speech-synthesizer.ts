export interface SpeechSynthesizer {
  /**
   * Resolves when the speech ends or is stopped, and rejects if the device has no usable voice.
   * Without `language`, an ISO 639 code, it speaks the device's language.
   */
  speakText(text: string, language?: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}
