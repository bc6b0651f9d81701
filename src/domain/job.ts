import { yieldToEventLoop } from './yield-to-event-loop';

/** Passed to a long operation, so that it reports progress, can be cancelled and lets the UI render. */
export interface Job {
  /**
   * Await this between small units of work, with the overall progress from 0 to 1.
   * It rejects with `JobCancelledError` after cancellation.
   */
  reportProgress(fraction: number): Promise<void>;
}

export class JobCancelledError extends Error {
  constructor() {
    super('The job was cancelled.');
    this.name = 'JobCancelledError';
  }
}

/** The longest time that a job runs before it yields to the event loop. */
const TIME_SLICE_MS = 16;

interface JobOptions {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export function createJob({ onProgress, signal }: JobOptions = {}): Job {
  let sliceStart = -Infinity;
  return {
    async reportProgress(fraction) {
      if (performance.now() - sliceStart >= TIME_SLICE_MS) {
        onProgress?.(fraction);
        await yieldToEventLoop();
        sliceStart = performance.now();
      }
      if (signal?.aborted) throw new JobCancelledError();
    },
  };
}

/** Returns a job whose progress from 0 to 1 maps to `start` through `end` of `job`. */
export function createJobStage(job: Job, start: number, end: number): Job {
  return { reportProgress: (fraction) => job.reportProgress(start + fraction * (end - start)) };
}
