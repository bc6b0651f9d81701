import { useEffect, useRef, useState } from 'react';

import { createJob, JobCancelledError, type Job } from '@/domain/job';
import { Refusal } from '@/domain/refusal';

interface JobMessages {
  /** Shown above the progress bar, such as "Backing up". */
  progressLabel: string;
  /** The title of the notice after a failure, such as "The backup wasn’t made". */
  failureTitle: string;
}

type ProgressListener = (fraction: number) => void;

export interface RunningJobState {
  status: 'running';
  label: string;
  /** Progress is not part of the state, so that it renders only the bar, not the job's screen. */
  subscribeToProgress(listener: ProgressListener): () => void;
  cancel(): void;
}

export type JobState =
  { status: 'idle' } | RunningJobState | { status: 'failed'; title: string; message: string };

interface JobRunner {
  jobState: JobState;
  /** Runs `operation`, unless a job is already running. A `Refusal` or error becomes `jobState`. */
  runJob(messages: JobMessages, operation: (job: Job) => Promise<void>): Promise<void>;
}

/** Runs one long operation at a time, and cancels it on unmount. Show its state with `JobStatus`. */
export function useJob(): JobRunner {
  const [jobState, setJobState] = useState<JobState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runJob: JobRunner['runJob'] = async ({ progressLabel, failureTitle }, operation) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;

    const listeners = new Set<ProgressListener>();
    const onProgress: ProgressListener = (fraction) =>
      listeners.forEach((listener) => listener(fraction));
    setJobState({
      status: 'running',
      label: progressLabel,
      subscribeToProgress(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      cancel: () => controller.abort(),
    });
    try {
      await operation(createJob({ onProgress, signal: controller.signal }));
      setJobState({ status: 'idle' });
    } catch (error) {
      const message =
        error instanceof Refusal
          ? error.message
          : `Check that the device has free space, then try again. (${String(error)})`;
      setJobState(
        error instanceof JobCancelledError
          ? { status: 'idle' }
          : { status: 'failed', title: failureTitle, message },
      );
    } finally {
      controllerRef.current = null;
    }
  };

  return { jobState, runJob };
}
