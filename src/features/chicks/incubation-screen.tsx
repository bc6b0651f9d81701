import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getIncubationStage } from '@/domain/incubation';
import { useRecord } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { EditButton } from '../common/edit-button';
import { MissingRecordScreen } from '../common/missing-record-screen';
import { useOpenScreen } from '../common/use-open-screen';
import { PermissionNotice } from '../reminders/permission-notice';
import { BatchCard } from './batch-card';
import { formatIncubationTitle } from './chick-text';
import { CountdownCard } from './countdown-card';
import { IncubationDatesCard } from './incubation-dates-card';

export function IncubationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const incubation = useRecord('incubations', id);
  const batch = useRecord('chickBatches', incubation?.batchId);
  const today = useToday();
  const openScreen = useOpenScreen();
  if (!incubation) return <MissingRecordScreen />;

  const stage = getIncubationStage(incubation, today);
  return (
    <Screen
      title={formatIncubationTitle(incubation)}
      action={<EditButton editorPath={`/incubation/${id}/edit`} />}
    >
      <CountdownCard incubation={incubation} />
      {batch && <BatchCard batch={batch} />}
      <Button
        label={stage === 'ended' ? 'Change the result' : 'Record the hatch'}
        variant={stage === 'due' ? 'primary' : 'secondary'}
        onPress={() => openScreen(`/incubation/${id}/hatch`)}
      />
      <IncubationDatesCard incubation={incubation} />
      {stage !== 'ended' && <PermissionNotice />}
      {incubation.notes !== null && (
        <Card title="Notes">
          <Text>{incubation.notes}</Text>
        </Card>
      )}
    </Screen>
  );
}
