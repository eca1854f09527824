/** The input of a logistic regression: the value of each named feature. The others are zero. */
export type FeatureVector = readonly (readonly [name: string, value: number])[];

export function computeLogit(
  features: FeatureVector,
  weights: ReadonlyMap<string, number>,
): number {
  return features.reduce((sum, [name, value]) => sum + value * (weights.get(name) ?? 0), 0);
}
