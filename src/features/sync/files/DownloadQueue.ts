import PQueue from 'p-queue';
import { TransferError } from '../TransferError';

export const MAX_CONCURRENT_DOWNLOADS = 4;

/** `blocking` is a file without which a screen cannot continue, such as a try-on model. */
const PRIORITIES = { background: 0, onScreen: 1, blocking: 2 } as const;

export type DownloadPriority = keyof typeof PRIORITIES;

type Download = (url: string, signal: AbortSignal) => Promise<void>;

interface Job {
  id: string;
  priority: number;
  isStarted: boolean;
  requesterCount: number;
  controller: AbortController;
  completion: Promise<void>;
}

/** Downloads each URL once for all who request it, and drops it when none of them is left. */
export class DownloadQueue {
  private readonly queue = new PQueue({ concurrency: MAX_CONCURRENT_DOWNLOADS });
  private readonly jobsByUrl = new Map<string, Job>();
  private readonly download: Download;
  private jobCount = 0;

  constructor(download: Download) {
    this.download = download;
  }

  /** Aborting `signal` withdraws this request. The download goes on for other requesters. */
  async request(url: string, priorityName: DownloadPriority, signal?: AbortSignal): Promise<void> {
    if (signal?.aborted) {
      throw new TransferError('failed', `The request for ${url} was aborted`);
    }
    const priority = PRIORITIES[priorityName];
    const job = this.jobsByUrl.get(url) ?? this.addJob(url, priority);
    if (!job.isStarted && priority > job.priority) {
      job.priority = priority;
      this.queue.setPriority(job.id, priority);
    }

    job.requesterCount += 1;
    const withdrawRequest = (): void => {
      job.requesterCount -= 1;
      if (job.requesterCount === 0) {
        this.removeJob(url, job);
        job.controller.abort();
      }
    };
    signal?.addEventListener('abort', withdrawRequest);
    try {
      await job.completion;
    } finally {
      signal?.removeEventListener('abort', withdrawRequest);
    }
  }

  abortAll(): void {
    this.jobsByUrl.forEach(job => job.controller.abort());
  }

  private addJob(url: string, priority: number): Job {
    const id = String(++this.jobCount);
    const controller = new AbortController();
    const state = { id, priority, controller, isStarted: false, requesterCount: 0 };
    // p-queue's `signal` option calls `throwIfAborted`, which React Native's AbortSignal lacks.
    const runJob = async (): Promise<void> => {
      state.isStarted = true;
      if (controller.signal.aborted) {
        throw new TransferError('failed', `The download of ${url} was dropped`);
      }
      await this.download(url, controller.signal);
    };
    const job: Job = Object.assign(state, {
      completion: this.queue.add(runJob, { id, priority }).finally(() => this.removeJob(url, job)),
    });
    this.jobsByUrl.set(url, job);
    return job;
  }

  private removeJob(url: string, job: Job): void {
    if (this.jobsByUrl.get(url) === job) {
      this.jobsByUrl.delete(url);
    }
  }
}
