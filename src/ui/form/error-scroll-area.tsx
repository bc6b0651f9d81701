import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { Platform, StyleSheet, View, type ScrollView } from 'react-native';

import { SPACING } from '../theme';

/** On a phone, focusing an invalid input opens the keyboard over the message below that input. */
export const SHOULD_FOCUS_ERROR = Platform.OS === 'web';

const InvalidFieldsContext = createContext<Set<View> | null>(null);

interface ErrorScrollAreaProps extends PropsWithChildren {
  /** The scroll view whose content starts with this area. */
  scrollViewRef: RefObject<ScrollView | null>;
  submitCount: number;
}

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost invalid field among `children` each time `submitCount` changes. */
export function ErrorScrollArea({
  scrollViewRef,
  submitCount,
  children,
}: ErrorScrollAreaProps): ReactNode {
  const containerRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const container = containerRef.current;
    if (!container || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field, container))).then((tops) =>
      scrollViewRef.current?.scrollTo({ y: Math.min(...tops), animated: false }),
    );
  }, [submitCount, invalidFields, scrollViewRef]);

  return (
    <View ref={containerRef} style={styles.container}>
      <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
    </View>
  );
}

/** Returns the ref for a field's view, which an `ErrorScrollArea` can scroll to while `isInvalid`. */
export function useErrorScrollTarget(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = use(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    const field = fieldRef.current;
    if (!isInvalid || !field) return;
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [isInvalid, invalidFields]);
  return fieldRef;
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
