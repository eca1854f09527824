import { computeDotProduct } from '../../engines/vector-math';
import { convertSecondsToFrames, FRAME_MS, type FrameRange } from '../audio/sample-format';
import { clusterVoices } from './cluster-voices';
import { compareProfiles, createProfile, type VoiceProfile } from './voice-profile';

export const MAX_SPEAKER_COUNT = 20;

/** A shorter phrase gets a label, but is too noisy to shape a speaker's profile. */
const MIN_CLUSTERED_PHRASE_SECONDS = 0.8;

// A new speaker needs this share of a chunk's speech, within the two bounds. Smaller clusters are
// mostly laughter or a known speaker's unusual tone.
const NEW_SPEAKER_SHARE = 0.08;
const MIN_NEW_SPEAKER_SECONDS = 2;
const MAX_NEW_SPEAKER_SECONDS = 7;

// A voice that resembles no other needs less, as when a chair only introduces a presenter.
const MIN_DISTINCT_VOICE_SECONDS = 3;
const MAX_DISTINCT_VOICE_SIMILARITY = 0.75;

const ADJACENT_GAP_FRAMES = convertSecondsToFrames(0.5);
const ADJACENT_PHRASE_WEIGHT = 0.35;

interface EmbeddedPhrase extends FrameRange {
  embedding: Float32Array;
}

interface SpeakerAssignment {
  /** An index into `speakers` for each phrase; 0 while no voice has been heard long enough. */
  speakerIndexes: number[];
  speakers: VoiceProfile[];
}

function getSeconds({ start, end }: FrameRange): number {
  return ((end - start) * FRAME_MS) / 1000;
}

function isDistinctVoice(cluster: VoiceProfile, clusters: VoiceProfile[]): boolean {
  return (
    cluster.seconds >= MIN_DISTINCT_VOICE_SECONDS &&
    clusters
      .filter(({ seconds }) => seconds > cluster.seconds)
      .every((larger) => compareProfiles(cluster, larger) < MAX_DISTINCT_VOICE_SIMILARITY)
  );
}

function findSpeakers(phrases: EmbeddedPhrase[], knownSpeakers: VoiceProfile[]): VoiceProfile[] {
  const profiles = phrases
    .map((phrase) => createProfile(phrase.embedding, getSeconds(phrase)))
    .filter(({ seconds }) => seconds >= MIN_CLUSTERED_PHRASE_SECONDS);
  const speechSeconds = profiles.reduce((sum, { seconds }) => sum + seconds, 0);
  const minSeconds = Math.min(
    Math.max(NEW_SPEAKER_SHARE * speechSeconds, MIN_NEW_SPEAKER_SECONDS),
    MAX_NEW_SPEAKER_SECONDS,
  );
  return clusterVoices(knownSpeakers, profiles)
    .filter(
      (cluster, index, clusters) =>
        index < knownSpeakers.length ||
        cluster.seconds >= minSeconds ||
        isDistinctVoice(cluster, clusters),
    )
    .slice(0, MAX_SPEAKER_COUNT);
}

/** Adjacent phrases also count, so that one ambiguous phrase does not split a sentence. */
function scoreSpeaker(
  speaker: VoiceProfile,
  phrase: EmbeddedPhrase,
  context: EmbeddedPhrase[],
): number {
  let score = 0;
  for (const other of context) {
    const gapFrames = Math.max(other.start - phrase.end, phrase.start - other.end);
    if (gapFrames >= ADJACENT_GAP_FRAMES) continue;
    const weight = other === phrase ? 1 : ADJACENT_PHRASE_WEIGHT;
    score += weight * getSeconds(other) * computeDotProduct(other.embedding, speaker.centroid);
  }
  return score / speaker.norm;
}

/** `knownSpeakers` keep their indexes. New speakers follow in the order in which they speak. */
export function assignSpeakers(
  phrases: EmbeddedPhrase[],
  knownSpeakers: VoiceProfile[],
): SpeakerAssignment {
  const candidates = findSpeakers(phrases, knownSpeakers);
  if (candidates.length === 0) return { speakers: [], speakerIndexes: phrases.map(() => 0) };

  const phraseSpeakers = phrases.flatMap((phrase, index) => {
    const context = phrases.slice(Math.max(0, index - 1), index + 2);
    const scores = candidates.map((speaker) => scoreSpeaker(speaker, phrase, context));
    return candidates.at(scores.indexOf(Math.max(...scores))) ?? [];
  });
  const speakers = [...new Set([...candidates.slice(0, knownSpeakers.length), ...phraseSpeakers])];
  return { speakers, speakerIndexes: phraseSpeakers.map((speaker) => speakers.indexOf(speaker)) };
}
