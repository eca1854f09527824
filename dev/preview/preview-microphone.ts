import type { FileSystem } from '@saidso/core/ports/file-system';
import {
  CAPTURE_SAMPLE_RATE,
  type FileRecorder,
  type Microphone,
  SILENCE_DECIBELS,
} from '@saidso/core/ports/microphone';
import { wavContainer } from '@saidso/core/recording/capture/wav-container';

import { previewDialogs } from './preview-dialogs';

const DIRECTORY = 'recordings';
const MAX_INT16 = 32_767;

/** Posts 96 ms of 16-bit samples at a time. Metro cannot bundle a worklet module. */
const WORKLET_SOURCE = `registerProcessor('pcm', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    for (const sample of channel) this.samples.push(Math.max(-1, Math.min(1, sample)) * ${MAX_INT16});
    if (this.samples.length >= 1536) this.port.postMessage(Int16Array.from(this.samples.splice(0)));
    return true;
  }
})`;

function openInputStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false },
  });
}

function closeInputStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function startWorkletRecorder(fileSystem: FileSystem): Promise<FileRecorder> {
  const context = new AudioContext({ sampleRate: CAPTURE_SAMPLE_RATE });
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`,
  );
  const stream = await openInputStream().catch(async (error: unknown) => {
    await context.close();
    throw error;
  });
  const node = new AudioWorkletNode(context, 'pcm', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  context.createMediaStreamSource(stream).connect(node);
  void context.resume();

  const path = `${DIRECTORY}/${crypto.randomUUID()}.wav`;
  let lastWrite = fileSystem.appendBytes(path, wavContainer.createHeader(0));
  let sampleCount = 0;
  let peak = 0;
  node.port.addEventListener('message', ({ data: samples }: MessageEvent<Int16Array>) => {
    sampleCount += samples.length;
    peak = Math.max(...samples.map(Math.abs));
    lastWrite = fileSystem.appendBytes(path, new Uint8Array(samples.buffer));
  });
  node.port.start();

  return {
    path,
    getStatus: () => ({
      state: stream.active ? 'recording' : 'interrupted',
      durationMs: (sampleCount * 1000) / CAPTURE_SAMPLE_RATE,
      decibels: Math.max(20 * Math.log10(peak / MAX_INT16), SILENCE_DECIBELS),
    }),
    async stop() {
      closeInputStream(stream);
      await context.close();
      node.port.close();
      await lastWrite.catch(() => {});
    },
  };
}

/** Writes what an iOS recorder does: a growing WAV file whose header has no sizes. */
export function createPreviewMicrophone(fileSystem: FileSystem): Microphone {
  return {
    format: 'wav',
    directory: DIRECTORY,
    hasPermission: async () =>
      (await navigator.permissions.query({ name: 'microphone' })).state === 'granted',
    async requestPermission() {
      try {
        closeInputStream(await openInputStream());
        return true;
      } catch (error) {
        // A missing device is not a denial; `startRecorder` reports it.
        return error instanceof DOMException && error.name === 'NotFoundError';
      }
    },
    requestBackgroundPermission: async () => true,
    async openPermissionSettings() {
      await previewDialogs.requestConfirmation({
        title: 'Allow the microphone',
        message: "A page can't open the browser's settings. Use the icon beside its address.",
        confirmLabel: 'OK',
        cancelLabel: 'Close',
      });
    },
    startRecorder: () => startWorkletRecorder(fileSystem),
  };
}
