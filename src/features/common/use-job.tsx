import { useEffect, useRef, useState, type ReactNode } from 'react';

import { createJob, JobCancelledError, type Job } from '@/domain/job';
import { Refusal } from '@/domain/refusal';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

interface JobMessages {
  /** Shown above the progress bar, such as "Backing up". */
  progressLabel: string;
  /** The title of the notice after a failure, such as "The backup wasn’t made". */
  failureTitle: string;
}

type JobState =
  | { status: 'idle' }
  | { status: 'running'; label: string; fraction: number; cancel(): void }
  | { status: 'failed'; title: string; message: string };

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

    function showProgress(fraction: number): void {
      setJobState({
        status: 'running',
        label: progressLabel,
        fraction,
        cancel: () => controller.abort(),
      });
    }

    showProgress(0);
    try {
      await operation(createJob({ onProgress: showProgress, signal: controller.signal }));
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

export function JobStatus({ state }: { state: JobState }): ReactNode {
  if (state.status === 'idle') return null;
  if (state.status === 'failed') {
    return (
      <Column role="alert" aria-live="polite">
        <Notice tone="warning" title={state.title} message={state.message} />
      </Column>
    );
  }
  return (
    <Row gap="md">
      <Column fill gap="xs">
        <Text variant="caption">{state.label}</Text>
        <ProgressBar label={state.label} fraction={state.fraction} />
      </Column>
      <Button label="Cancel" variant="text" onPress={state.cancel} />
    </Row>
  );
}
