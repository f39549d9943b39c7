/**
 * Returns a function that requests a run of `task`. Runs never overlap. All requests made during a
 * run share one further run, so each caller awaits a run that started after its request.
 */
export function createSerialRunner<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    if (!queuedRun) {
      queuedRun = previousRun.then(() => {
        queuedRun = null;
        return task();
      });
      previousRun = queuedRun.catch(() => undefined);
    }
    return queuedRun;
  };
}
