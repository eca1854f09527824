export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
}

export interface AudioPlayer {
  playFrom(positionMs: number): Promise<void>;
  pause(): void;
  release(): void;
}

export interface AudioPlayback {
  createPlayer(uri: string, onStatusChange: (status: PlaybackStatus) => void): Promise<AudioPlayer>;
}
