const { SharedObject } = globalThis.expo;

/** As on a phone, an object that was released rejects every call. */
class ReleasableObject extends SharedObject {
  isReleased = false;

  release() {
    this.isReleased = true;
  }

  protected assertNotReleased() {
    if (this.isReleased) throw new Error('The shared object was already released');
  }
}

class AudioPlayer extends ReleasableObject {
  playing = false;
  currentTime = 0;
  setActiveForLockScreen = jest.fn();
  replace = jest.fn();
  setPlaybackRate = jest.fn();
  seekTo = jest.fn(async () => {});

  constructor() {
    super();
    fakeAudioModule.players.push(this);
  }

  play() {
    this.assertNotReleased();
    this.playing = true;
  }

  pause() {
    this.assertNotReleased();
    this.playing = false;
  }

  remove() {
    this.assertNotReleased();
  }
}

class AudioRecorder extends ReleasableObject {
  readonly options: object;
  uri = 'file:///sandbox/Documents/Any/recording-1.ext';
  isRecording = false;
  currentTime = 1.5;

  constructor(options: object) {
    super();
    this.options = options;
    fakeAudioModule.recorders.push(this);
  }

  async prepareToRecordAsync() {}

  /** Like iOS, it reports no error if the input is unavailable. */
  record() {
    this.isRecording = fakeAudioModule.isInputAvailable;
  }

  async stop() {
    this.assertNotReleased();
    this.isRecording = false;
  }

  getStatus() {
    this.assertNotReleased();
    return { metering: -30 };
  }
}

/** Replaces expo-audio's native module. */
export const fakeAudioModule = {
  isInputAvailable: true,
  players: [] as AudioPlayer[],
  recorders: [] as AudioRecorder[],
  setAudioModeAsync: jest.fn(),
  requestNotificationPermissionsAsync: async () => ({ granted: false }),
  AudioPlayer,
  AudioRecorder,
};
