import type { ModelArchive } from '../../model-files/install-model-archive';

const RELEASE_URL = 'https://github.com/k2-fsa/sherpa-onnx/releases/download/asr-models';

/** The models that `SPEECH_MODEL` can name. sherpa-onnx exports them from their makers' files. */
export const SHERPA_ARCHIVES: ModelArchive[] = [
  {
    name: 'sherpa-onnx-nemo-parakeet_tdt_transducer_110m-en-36000-int8',
    byteCount: 108_035_095,
    sha256: 'f628312e9fdf8686374cb01a69425c41732529d540860311f16f37cbc32cfe9b',
    fileNames: ['encoder.int8.onnx', 'decoder.int8.onnx', 'joiner.int8.onnx', 'tokens.txt'],
  },
  {
    name: 'sherpa-onnx-whisper-small',
    byteCount: 639_387_718,
    sha256: '486a46afbb7ba798507190ffe02fea2dd726049af212e774537efac6afb210a6',
    fileNames: ['small-encoder.int8.onnx', 'small-decoder.int8.onnx', 'small-tokens.txt'],
  },
  {
    name: 'sherpa-onnx-whisper-turbo',
    byteCount: 563_790_207,
    sha256: 'b11acbbcd660b44a8e0df33724feb5aaa709cf65668f2823d59f656312544f22',
    fileNames: ['turbo-encoder.int8.onnx', 'turbo-decoder.int8.onnx', 'turbo-tokens.txt'],
  },
].map((archive) => ({ ...archive, url: `${RELEASE_URL}/${archive.name}.tar.bz2` }));
