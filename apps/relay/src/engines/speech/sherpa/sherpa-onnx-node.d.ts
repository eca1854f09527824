/** The package has no type declarations. These cover the part that the relay uses. */
declare module 'sherpa-onnx-node' {
  export interface OfflineModelFiles {
    tokens: string;
    transducer?: { encoder: string; decoder: string; joiner: string };
    whisper?: { encoder: string; decoder: string; task: 'transcribe' };
    moonshine?: { encoder: string; mergedDecoder: string };
  }

  interface OfflineStream {
    acceptWaveform(waveform: { samples: Float32Array; sampleRate: number }): void;
    setOption(key: string, value: string): void;
  }

  interface OfflineRecognizer {
    createStream(): OfflineStream;
    decode(stream: OfflineStream): void;
    getResult(stream: OfflineStream): { text: string; lang: string };
  }

  const sherpa: {
    OfflineRecognizer: new (config: {
      modelConfig: OfflineModelFiles & { numThreads: number };
    }) => OfflineRecognizer;
  };
  export default sherpa;
}
