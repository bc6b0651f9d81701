import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bird } from '@/domain/schemas/bird';
import { Text } from '@/ui/text';
import { createStylesHook, EGG_SHELL_COLORS, RADIUS } from '@/ui/theme';

import { StoredPhoto } from '../photos/stored-photo';

/** Returns the color of the bird's eggs, which is also the background of its avatar. */
export function getBirdColor(bird: Bird): string {
  return EGG_SHELL_COLORS[bird.eggColour ?? 'brown'];
}

/** Shows the bird's photo, or the first letter of its name. */
export function BirdAvatar({ bird, size }: { bird: Bird; size: number }): ReactNode {
  const styles = useStyles();
  const [initial = ''] = bird.name;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getBirdColor(bird) }]}
    >
      <Text
        variant="heading"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44 }}
      >
        {initial.toUpperCase()}
      </Text>
      {bird.photoUri !== null && (
        <StoredPhoto fileName={bird.photoUri} description="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    // The outline separates a white or cream avatar from a chip.
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
