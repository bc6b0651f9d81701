import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface SurfaceTap {
  x: number;
  y: number;
  width: number;
}

interface ChartSurfaceProps {
  /** The accessible name. */
  label: string;
  height: number;
  onTap(tap: SurfaceTap): void;
  renderContent(width: number): ReactNode;
}

/** A full-width image that is one touch target, however small its marks are. */
export function ChartSurface({
  label,
  height,
  onTap,
  renderContent,
}: ChartSurfaceProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    // A scroll terminates the responder, so only a tap reaches `onResponderRelease`.
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY, width })
      }
    >
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {width > 0 && renderContent(width)}
      </View>
    </View>
  );
}

// Touch locations are relative to the touched view, so the content must not receive touches.
const styles = StyleSheet.create({ content: { pointerEvents: 'none' } });
