interface WheelFile {
  /** The path inside the wheel. */
  entryPath: string;
  /** The path inside `MODELS_DIRECTORY`. */
  path: string;
  sha256: string;
}

/** A Python package in which a model's makers distribute its weights. */
export interface ModelWheel {
  requirement: string;
  byteCount: number;
  files: WheelFile[];
}

export const MODEL_PATHS = {
  moonshineEncoder: 'moonshine-tiny-en/encoder_model.ort',
  moonshineDecoder: 'moonshine-tiny-en/decoder_model_merged.ort',
  moonshineTokenizer: 'moonshine-tiny-en/tokenizer.bin',
  silero: 'silero-vad/silero_vad_16k_sequence.onnx',
  resemblyzer: 'resemblyzer/pretrained.pt',
};

export const BUILT_IN_WHEELS: ModelWheel[] = [
  {
    requirement: 'moonshine-voice==0.1.0',
    byteCount: 56_369_045,
    files: [
      {
        entryPath: 'moonshine_voice/assets/tiny-en/encoder_model.ort',
        path: MODEL_PATHS.moonshineEncoder,
        sha256: '94e90a4654fc45cdfedb77c4c08e1739f48862998e58fada384b25118134f221',
      },
      {
        entryPath: 'moonshine_voice/assets/tiny-en/decoder_model_merged.ort',
        path: MODEL_PATHS.moonshineDecoder,
        sha256: 'cf524c4862d36e9e5ab032eddc73637efd822d70e868ac575cf1a46e1e4708a0',
      },
      {
        entryPath: 'moonshine_voice/assets/tiny-en/tokenizer.bin',
        path: MODEL_PATHS.moonshineTokenizer,
        sha256: '6884b35fd6377d4c4d32336a0bc152f36b64d1e45b6503683cdc238250a8472d',
      },
    ],
  },
  {
    requirement: 'silero-vad==6.3',
    byteCount: 7_169_709,
    files: [
      {
        entryPath: 'silero_vad/data/silero_vad_16k_sequence.onnx',
        path: MODEL_PATHS.silero,
        sha256: 'b8918bcf4e9e13870dd43a6eda22ab4faaa0afcb22b9c7cd6bc85900d30cffca',
      },
    ],
  },
  {
    requirement: 'Resemblyzer==0.1.4',
    byteCount: 15_747_704,
    files: [
      {
        entryPath: 'resemblyzer/pretrained.pt',
        path: MODEL_PATHS.resemblyzer,
        sha256: '39373b86598fa3da9fcddee6142382efe09777e8d37dc9c0561f41f0070f134e',
      },
    ],
  },
];
