import type { Page } from 'playwright-core';

import type { AudioPacket } from '../bots/audio-encoder';

/** Chromium's interface, which TypeScript's DOM library lacks. */
declare const MediaStreamTrackProcessor: new (options: {
  track: MediaStreamTrack | undefined;
  maxBufferSize: number;
}) => { readable: ReadableStream<AudioData> };

/** Runs in the page, so it can refer to nothing outside itself. The returned array keeps growing. */
async function capturePackets(): Promise<AudioPacket[]> {
  const options = {
    preferCurrentTab: true,
    // The API requires a video track.
    video: { width: 16, height: 16, frameRate: 1 },
    audio: {
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
      suppressLocalAudioPlayback: true,
    },
  };
  const [track] = (await navigator.mediaDevices.getDisplayMedia(options)).getAudioTracks();
  const packets: AudioPacket[] = [];
  // The buffer holds about 30 s, so a busy main thread drops no audio.
  void new MediaStreamTrackProcessor({ track, maxBufferSize: 3_000 }).readable.pipeTo(
    new WritableStream({
      write(data) {
        const samples = new Float32Array(data.numberOfFrames);
        const plane = new Float32Array(data.numberOfFrames);
        for (let planeIndex = 0; planeIndex < data.numberOfChannels; planeIndex++) {
          data.copyTo(plane, { planeIndex, format: 'f32-planar' });
          plane.forEach((sample, index) => {
            samples[index] = (samples[index] ?? 0) + sample / data.numberOfChannels;
          });
        }
        packets.push({ samples, sampleRate: data.sampleRate });
        data.close();
      },
    }),
  );
  return packets;
}

/** Captures all that the tab plays. The returned function drains the audio captured so far. */
export async function startTabCapture(page: Page): Promise<() => Promise<AudioPacket[]>> {
  const handle = await page.evaluateHandle(capturePackets);
  return () => handle.evaluate((packets) => packets.splice(0));
}
