import PQueue from 'p-queue';

/** Starts one task of each request in turn, so that a short request never waits for a whole long one. */
export class RoundRobinQueue {
  private readonly queue: PQueue;
  private readonly lastRoundByRequest = new WeakMap<object, number>();
  private currentRound = 0;

  constructor(concurrency: number) {
    this.queue = new PQueue({ concurrency });
  }

  /** Tasks with the same `requestKey` start in the order in which they were added. */
  addTask<Result>(requestKey: object, runTask: () => Promise<Result>): Promise<Result> {
    const round = Math.max(this.currentRound, this.lastRoundByRequest.get(requestKey) ?? 0) + 1;
    this.lastRoundByRequest.set(requestKey, round);
    return this.queue.add(
      () => {
        this.currentRound = round;
        return runTask();
      },
      { priority: -round },
    );
  }
}
