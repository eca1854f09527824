export function getScoreTone(score: number): 'success' | 'warning' | 'danger' {
  if (score >= 4) return 'success';
  return score >= 3 ? 'warning' : 'danger';
}

export function formatAverage(score: number): string {
  return score.toFixed(1);
}
