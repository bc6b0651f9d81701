import { NavigationContext } from 'expo-router/react-navigation';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { SectionHeading } from './card';
import { Row } from './layout';
import { MAX_DISPLAY_FONT_SCALE, MaxFontScaleContext } from './text';
import { createStylesHook, MAX_CONTENT_WIDTH, SPACING } from './theme';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A modal panel at the bottom of the window. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A reminder tap can open another screen, which the sheet would cover. Startup has no navigator.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          <Row justify="space-between" style={styles.header}>
            <MaxFontScaleContext value={MAX_DISPLAY_FONT_SCALE}>
              <SectionHeading>{title}</SectionHeading>
            </MaxFontScaleContext>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: 20, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  content: { gap: SPACING.md, padding: 20, paddingTop: SPACING.sm },
}));
