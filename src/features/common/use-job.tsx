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

type ProgressListener = (fraction: number) => void;

interface RunningState {
  status: 'running';
  label: string;
  /** Progress is not part of the state, so that it renders only the bar, not the job's screen. */
  subscribeToProgress(listener: ProgressListener): () => void;
  cancel(): void;
}

type JobState =
  { status: 'idle' } | RunningState | { status: 'failed'; title: string; message: string };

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

interface JobStatusProps<State = JobState> {
  state: State;
  /** Shows a running job only once its progress is above 0. */
  waitsForProgress?: boolean;
}

function JobProgress({ state, waitsForProgress }: JobStatusProps<RunningState>): ReactNode {
  const [fraction, setFraction] = useState(0);
  useEffect(() => state.subscribeToProgress(setFraction), [state]);
  if (waitsForProgress && fraction === 0) return null;
  return (
    <Row gap="md">
      <Column fill gap="xs">
        <Text variant="caption">{state.label}</Text>
        <ProgressBar label={state.label} fraction={fraction} />
      </Column>
      <Button label="Cancel" variant="text" onPress={state.cancel} />
    </Row>
  );
}

export function JobStatus({ state, waitsForProgress }: JobStatusProps): ReactNode {
  if (state.status === 'idle') return null;
  if (state.status === 'running')
    return <JobProgress state={state} waitsForProgress={waitsForProgress} />;
  return (
    <Column role="alert" aria-live="polite">
      <Notice tone="warning" title={state.title} message={state.message} />
    </Column>
  );
}
