import type {
  BotRequest,
  BotStatus,
  MeetingOccurrence,
  MeetTranscript,
} from '@saidso/contracts/bots';
import type { MeetingPlatform } from '@saidso/contracts/meeting-link';
import type {
  PlatformsResponse,
  SignInRequest,
  SignInResponse,
  TokenRequest,
  TokenResponse,
} from '@saidso/contracts/sign-in';

export interface BotReference {
  id: string;
  secret: string;
}

/** The part of `AgentService` that connects platforms and controls bots. */
export interface MeetingCalls {
  listPlatforms(): Promise<PlatformsResponse>;
  startSignIn(platform: MeetingPlatform, request: SignInRequest): Promise<SignInResponse>;
  redeemTicket(platform: MeetingPlatform, request: TokenRequest): Promise<TokenResponse>;
  refreshTokens(platform: MeetingPlatform, refreshToken: string): Promise<TokenResponse>;
  revokeTokens(platform: MeetingPlatform, accessToken: string): Promise<unknown>;
  submitBot(request: BotRequest & BotReference, accessToken: string): Promise<BotStatus>;
  getBotStatus(bot: BotReference, signal?: AbortSignal): Promise<BotStatus>;
  /** Keeps what the bot has recorded. */
  stopBot(bot: BotReference): Promise<BotStatus>;
  /** Stops the bot and deletes its schedule and recording from the relay. */
  deleteBot(bot: BotReference, signal?: AbortSignal): Promise<unknown>;
  downloadChunk(bot: BotReference, index: number, signal?: AbortSignal): Promise<Uint8Array>;
  getMeetTranscript(request: MeetingOccurrence, accessToken: string): Promise<MeetTranscript>;
}
