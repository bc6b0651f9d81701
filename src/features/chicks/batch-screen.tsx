import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';

import { useRecord } from '@/store/hooks';
import { Button } from '@/ui/button';
import { SectionHeading } from '@/ui/card';
import { Row } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Text } from '@/ui/text';

import { EditButton } from '../common/edit-button';
import { MissingRecordScreen } from '../common/missing-record-screen';
import { useOpenScreen } from '../common/use-open-screen';
import { BatchCountCard } from './batch-count-card';
import { BatchVaccinationsCard } from './batch-vaccinations-card';
import { formatBatchTitle } from './chick-text';
import { DeleteBatchButton } from './delete-batch-button';
import { PhotoCard } from './photo-card';
import { useBatchPhotos } from './use-batch-photos';

export function BatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const batch = useRecord('chickBatches', id);
  const photos = useBatchPhotos(id);
  const openScreen = useOpenScreen();
  if (!batch) return <MissingRecordScreen />;

  const isBrooding = batch.status === 'brooding';
  return (
    <ListScreen
      title={formatBatchTitle(batch)}
      action={isBrooding && <EditButton editorPath={`/chick-batch/${id}/edit`} />}
      header={
        <>
          <BatchCountCard batch={batch} />
          {isBrooding && (
            <Button
              label="Graduate"
              variant="secondary"
              icon={GraduationCap}
              onPress={() => openScreen(`/chick-batch/${id}/graduate`)}
            />
          )}
          <BatchVaccinationsCard batch={batch} />
          <Row justify="space-between" wrap>
            <SectionHeading>Growing up</SectionHeading>
            <Button
              label="Add photo"
              icon={Camera}
              onPress={() => openScreen(`/chick-photo/${id}/new`)}
            />
          </Row>
        </>
      }
      footer={<DeleteBatchButton batchId={id} />}
      items={photos}
      renderItem={(photo) => <PhotoCard batch={batch} photo={photo} />}
      emptyState={
        <Text color="textMuted">No photos yet. One a week shows how fast they grow.</Text>
      }
    />
  );
}
