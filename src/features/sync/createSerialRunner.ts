import PQueue from 'p-queue';

/**
 * Returns a function that requests a run of `task`. Runs never overlap. All requests made during a
 * run share one further run, so each caller awaits a run that started after its request.
 */
export function createSerialRunner<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const queue = new PQueue({ concurrency: 1 });
  let latestRun: Promise<Result>;
  return () => {
    if (queue.size === 0) {
      latestRun = queue.add(task);
    }
    return latestRun;
  };
}
