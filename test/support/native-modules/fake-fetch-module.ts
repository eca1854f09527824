const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  get status() {
    return 200;
  }

  get ['_rawHeaders']() {
    return [];
  }

  async startStreaming() {
    fakeFetchModule.onStreamingStart(this);
    return null;
  }

  cancelStreaming() {}
}

class NativeRequest extends SharedObject {
  async start(url, init, body) {
    fakeFetchModule.lastRequest = { url, ...init, body };
  }

  cancel() {}
}

/** Replaces the native module behind `expo/fetch`. */
export const fakeFetchModule = {
  lastRequest: undefined as unknown,
  onStreamingStart: (_response: NativeResponse) => {},
  NativeRequest,
  NativeResponse,
};
