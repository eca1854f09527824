import { compareProfiles, mergeProfiles, type VoiceProfile } from './voice-profile';

const SAME_SPEAKER_SIMILARITY = 0.88;

interface Cluster {
  profile: VoiceProfile;
  isKnown: boolean;
}

interface Neighbor {
  cluster: Cluster;
  similarity: number;
}

/** Known speakers already have labels in earlier chunks, so they never merge with each other. */
function findNeighbor(cluster: Cluster, clusters: Cluster[]): Neighbor | undefined {
  let nearest: Neighbor | undefined;
  for (const other of clusters) {
    if (other === cluster || (other.isKnown && cluster.isKnown)) continue;
    const similarity = compareProfiles(cluster.profile, other.profile);
    if (similarity > (nearest?.similarity ?? SAME_SPEAKER_SIMILARITY)) {
      nearest = { cluster: other, similarity };
    }
  }
  return nearest;
}

/** Returns the two most similar clusters in their original order, or none if all differ. */
function findClosestPair(
  clusters: Cluster[],
  neighbors: Map<Cluster, Neighbor | undefined>,
): Cluster[] {
  let closest = { pair: [] as Cluster[], similarity: 0 };
  for (const [cluster, neighbor] of neighbors) {
    if (neighbor && neighbor.similarity > closest.similarity) {
      closest = { pair: [cluster, neighbor.cluster], similarity: neighbor.similarity };
    }
  }
  return clusters.filter((cluster) => closest.pair.includes(cluster));
}

/**
 * Agglomerative clustering with centroid linkage. Returns the updated `knownSpeakers` in their
 * order, followed by the clusters that match none of them.
 */
export function clusterVoices(
  knownSpeakers: VoiceProfile[],
  phrases: VoiceProfile[],
): VoiceProfile[] {
  const clusters: Cluster[] = [
    ...knownSpeakers.map((profile) => ({ profile, isKnown: true })),
    ...phrases.map((profile) => ({ profile, isKnown: false })),
  ];
  const neighbors = new Map(clusters.map((cluster) => [cluster, findNeighbor(cluster, clusters)]));

  for (;;) {
    const [target, source] = findClosestPair(clusters, neighbors);
    if (target === undefined || source === undefined) return clusters.map(({ profile }) => profile);

    target.profile = mergeProfiles(target.profile, source.profile);
    clusters.splice(clusters.indexOf(source), 1);
    neighbors.delete(source);
    for (const [cluster, neighbor] of neighbors) {
      const isStale =
        cluster === target || neighbor?.cluster === target || neighbor?.cluster === source;
      if (isStale) neighbors.set(cluster, findNeighbor(cluster, clusters));
    }
  }
}
