import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { SPACING, useColors } from './theme';

/** The bottom padding lets the last item scroll clear of the egg button and a toast. */
export const SCREEN_CONTENT_STYLE = {
  paddingHorizontal: SPACING.lg,
  paddingBottom: 104,
} satisfies ViewStyle;

type ScreenProps = PropsWithChildren<ScreenHeaderProps>;

/** A fixed header above `children`, which provide their own scrolling. */
export function ScreenFrame({ children, ...header }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window does not resize for the keyboard. iOS uses scroll insets.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1, paddingTop: insets.top + SPACING.xs, backgroundColor: colors.background }}
    >
      <ScreenHeader {...header} />
      {children}
    </KeyboardAvoidingView>
  );
}

export function Screen({
  children,
  scrollViewRef,
  ...header
}: ScreenProps & { scrollViewRef?: Ref<ScrollView> }): ReactNode {
  return (
    <ScreenFrame {...header}>
      <ScrollView
        ref={scrollViewRef}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCREEN_CONTENT_STYLE, { gap: SPACING.md }]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
