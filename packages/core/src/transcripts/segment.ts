export interface Segment {
  id: string;
  conversationId: string;
  startMs: number;
  endMs: number;
  speaker: string | null;
  text: string;
}
