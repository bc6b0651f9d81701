import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { AlertNotice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

import type { JobState, RunningJobState } from './use-job';

interface JobStatusProps {
  state: JobState;
  /** Shows a running job only once its progress is above 0. */
  waitsForProgress?: boolean;
}

function JobProgress({
  state,
  waitsForProgress,
}: JobStatusProps & { state: RunningJobState }): ReactNode {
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
  return <AlertNotice title={state.title} message={state.message} />;
}
