import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns the system's "reduce motion" setting, and follows changes to it. */
export function useReducedMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
