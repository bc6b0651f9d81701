import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services';
import { Button } from '@/ui/button';

import { JobStatus } from '../common/job-status';
import { useJob } from '../common/use-job';
import { CardArtwork } from './artwork/card-artwork';
import { ARTWORK_COLORS } from './artwork/canvas';
import type { CardContent } from './card-content';

const IMAGE_WIDTH_PIXELS = 1080;
const JOB_MESSAGES = { progressLabel: 'Drawing the card', failureTitle: 'The card wasn’t shared' };

/** Captures an off-screen copy of the card, so that the image has the same size on every device. */
export function ShareCardButton({ content }: { content: CardContent }): ReactNode {
  const { files } = useServices();
  const { jobState, runJob } = useJob();
  const [isSharing, setIsSharing] = useState(false);
  const viewRef = useRef<View>(null);

  async function shareCard(): Promise<void> {
    try {
      const { shareViewImage } = await import('./share-view-image');
      await shareViewImage(viewRef, `year-card-${content.year}.png`, files);
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <>
      <Button
        label="Share card"
        icon={Share2}
        isBusy={isSharing}
        onPress={() => setIsSharing(true)}
      />
      {jobState.status === 'failed' && <JobStatus state={jobState} />}
      {isSharing && (
        <View
          ref={viewRef}
          aria-hidden
          collapsable={false}
          testID="year-card-capture"
          style={styles.offScreen}
          onLayout={() => runJob(JOB_MESSAGES, shareCard)}
        >
          <CardArtwork content={content} width={IMAGE_WIDTH_PIXELS / PixelRatio.get()} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offScreen: {
    position: 'absolute',
    bottom: 0,
    left: -2 * IMAGE_WIDTH_PIXELS,
    backgroundColor: ARTWORK_COLORS.sky,
  },
});
