/** Queues the longest windows first, so that all workers finish at about the same time. */
export async function recognizeWindows<Result>(
  windows: Float32Array[],
  recognizeWindow: (samples: Float32Array) => Promise<Result>,
  reportProgress: (fraction: number) => void,
): Promise<Result[]> {
  const totalSampleCount = windows.reduce((sum, samples) => sum + samples.length, 0);
  let completedSampleCount = 0;
  const results: Result[] = [];
  const tasks = [...windows.entries()]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(async ([index, samples]) => {
      results[index] = await recognizeWindow(samples);
      completedSampleCount += samples.length;
      reportProgress(completedSampleCount / totalSampleCount);
    });
  await Promise.all(tasks);
  return results;
}
