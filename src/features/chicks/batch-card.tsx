import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOffspringBreed } from '@/domain/chicks';
import type { ChickBatch } from '@/domain/schemas/chicks';
import { formatDate } from '@/ui/format';
import { RADIUS } from '@/ui/theme';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { StoredPhoto } from '../photos/stored-photo';
import { ChickIllustration } from './chick-illustration';
import { CARD_ILLUSTRATION_SIZE, ChickRecordCard } from './chick-record-card';
import { formatBatchStatus, formatBatchTitle } from './chick-text';
import { useBatchPhotos } from './use-batch-photos';

function BatchAvatar({ batchId }: { batchId: string }): ReactNode {
  const [latestPhoto] = useBatchPhotos(batchId);
  return (
    <View aria-hidden style={styles.avatar}>
      <ChickIllustration size={CARD_ILLUSTRATION_SIZE} />
      {latestPhoto && (
        <StoredPhoto fileName={latestPhoto.uri} description="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

export function BatchCard({ batch }: { batch: ChickBatch }): ReactNode {
  const today = useToday();
  const openScreen = useOpenScreen();
  return (
    <ChickRecordCard
      illustration={<BatchAvatar batchId={batch.id} />}
      title={formatBatchTitle(batch)}
      breed={getOffspringBreed(batch)}
      dateText={`Hatched ${formatDate(batch.hatchDate)}`}
      status={formatBatchStatus(batch, today)}
      tone={batch.status === 'brooding' ? 'success' : 'neutral'}
      onPress={() => openScreen(`/chick-batch/${batch.id}`)}
    />
  );
}

const styles = StyleSheet.create({ avatar: { overflow: 'hidden', borderRadius: RADIUS.full } });
