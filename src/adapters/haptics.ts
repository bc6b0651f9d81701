import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticsService } from '@/services/haptics';

export const hapticsService: HapticsService = {
  playTap() {
    // Feedback is optional: a device without a vibrator must still log the egg.
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
  },
};
