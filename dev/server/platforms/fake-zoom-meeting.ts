import { type FakeMeeting, synthesizePcm } from './fake-meeting';
import { TEST_ACCOUNT } from './fake-oauth-server';
import { type FakeRtmsStream, STOP_REASON } from './fake-rtms-stream';

interface ZoomBackend {
  createStream(): FakeRtmsStream;
  sendWebhook(event: string, payload: object): Promise<void>;
}

export class FakeZoomMeeting implements FakeMeeting {
  stream: FakeRtmsStream | undefined;
  isStreamRequested = false;
  /** The error with which the REST API answers a request for the stream. */
  errorCode: number | undefined;
  requestCount = 0;

  private readonly id: string;
  private readonly backend: ZoomBackend;

  constructor(id: string, backend: ZoomBackend) {
    this.id = id;
    this.backend = backend;
  }

  get botState(): FakeMeeting['botState'] {
    if (this.stream && !this.stream.stopReason) return 'admitted';
    return this.isStreamRequested ? 'waiting' : 'absent';
  }

  /** Without a request, this is Zoom's auto-start. */
  async admitBot(operatorId = TEST_ACCOUNT.id): Promise<void> {
    this.isStreamRequested = false;
    this.stream = this.backend.createStream();
    await this.announceStream(this.stream, operatorId);
  }

  /** Moves the stream to a new server, as Zoom does after a server failure. */
  async failOverStream(): Promise<void> {
    if (!this.stream) return;
    this.stream.serverNumber += 1;
    this.stream.dropConnection('signaling');
    await this.announceStream(this.stream, TEST_ACCOUNT.id);
  }

  async denyBot(): Promise<void> {
    this.isStreamRequested = false;
    await this.backend.sendWebhook('rtms.request_status', {
      operator_id: TEST_ACCOUNT.id,
      status: 3,
    });
  }

  removeBot(): Promise<void> {
    return this.stopStream(STOP_REASON.host);
  }

  endMeeting(): Promise<void> {
    return this.stopStream(STOP_REASON.ended);
  }

  async speakText(speakerName: string, text: string): Promise<void> {
    await this.sendAudio(await synthesizePcm(text), speakerName);
  }

  async sendAudio(pcm: Buffer, speakerName: string): Promise<void> {
    await this.stream?.sendAudio(pcm, speakerName);
  }

  async stopStream(reason: number): Promise<void> {
    if (!this.stream) return;
    this.stream.stopStream(reason);
    await this.backend.sendWebhook('meeting.rtms_stopped', {
      meeting_uuid: this.stream.meetingUuid,
      rtms_stream_id: this.stream.id,
      stop_reason: reason,
    });
  }

  private announceStream(stream: FakeRtmsStream, operatorId: string): Promise<void> {
    return this.backend.sendWebhook('meeting.rtms_started', {
      meeting_id: this.id,
      meeting_uuid: stream.meetingUuid,
      operator_id: operatorId,
      rtms_stream_id: stream.id,
      server_urls: stream.getSocketUrl('signaling'),
    });
  }
}
