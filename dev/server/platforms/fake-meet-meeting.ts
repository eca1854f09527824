import { EventEmitter, once } from 'node:events';

import { type Clock, getTimeMs } from '@saidso/relay/meetings/clock';
import type { WebSocket } from 'ws';

import { type FakeMeeting, synthesizePcm } from './fake-meeting';

export class FakeMeetMeeting implements FakeMeeting {
  readonly startedAt: Date;
  readonly transcript: { speakerName: string; text: string; startMs: number }[] = [];
  endedAt: Date | undefined;
  botState: FakeMeeting['botState'] = 'absent';
  guestName: string | undefined;
  /** The address to which the meeting's page redirects. */
  redirectUrl: string | undefined;

  private readonly clock: Clock;
  private readonly events = new EventEmitter();
  private socket: WebSocket | undefined;

  constructor(clock: Clock) {
    this.clock = clock;
    this.startedAt = clock.getCurrentTime();
  }

  /** The guest's page connects when it asks to join. */
  acceptGuest(name: string, socket: WebSocket): void {
    this.socket = socket;
    this.guestName = name;
    this.botState = 'waiting';
    socket.on('message', () => this.events.emit('acknowledgement'));
    socket.on('close', () => {
      if (this.socket !== socket) return;
      this.socket = undefined;
      this.botState = 'absent';
      this.events.emit('acknowledgement');
    });
  }

  async admitBot(): Promise<void> {
    if (this.botState !== 'waiting') return;
    this.botState = 'admitted';
    await this.setParticipants(['Dana']);
  }

  setParticipants(names: string[]): Promise<void> {
    return this.sendCommand({ participants: [...names, this.guestName] });
  }

  denyBot(): Promise<void> {
    return this.sendCommand({ notice: 'Someone in the call denied your request to join' });
  }

  removeBot(): Promise<void> {
    return this.sendCommand({ notice: 'You’ve been removed from the meeting' });
  }

  endMeeting(): Promise<void> {
    this.endedAt = this.clock.getCurrentTime();
    return this.sendCommand({ notice: 'Your host ended the meeting for everyone' });
  }

  async speakText(speakerName: string, text: string): Promise<void> {
    this.transcript.push({ speakerName, text, startMs: getTimeMs(this.clock) });
    if (this.botState === 'admitted') await this.sendAudio(await synthesizePcm(text));
  }

  sendAudio(pcm: Buffer): Promise<void> {
    return this.sendCommand({ audio: pcm.toString('base64') });
  }

  private async sendCommand(command: object): Promise<void> {
    if (!this.socket) return;
    this.socket.send(JSON.stringify(command));
    await once(this.events, 'acknowledgement');
  }
}
