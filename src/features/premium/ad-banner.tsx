import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/services';
import { useIsPremium } from '@/store/hooks';

/** Goes at the end of a list, where it scrolls clear of the egg button. */
export function AdBanner(): ReactNode {
  const { ads } = useServices();
  const isPremium = useIsPremium();
  if (!ads || isPremium) return null;
  return (
    <View testID="ad-banner">
      <ads.Banner />
    </View>
  );
}
