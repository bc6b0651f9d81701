import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatBirdAge } from '@/domain/age';
import { EGG_COLOUR_LABELS, type Bird } from '@/domain/schemas/bird';
import { SPECIES_LABELS } from '@/domain/schemas/fields';
import { Card, Divider } from '@/ui/card';
import { formatDate } from '@/ui/format';
import { Row } from '@/ui/layout';
import { MediaRow } from '@/ui/media-row';
import { Text } from '@/ui/text';
import { createStylesHook, SPACING } from '@/ui/theme';
import { useToday } from '@/ui/use-today';

import { StoredPhoto } from '../photos/stored-photo';
import { BirdAvatar } from './bird-avatar';
import { EggSwatch } from './egg-swatch';
import { formatBreed } from './format-breed';
import { StatusRow } from './status-row';

export function ProfileCard({ bird }: { bird: Bird }): ReactNode {
  const styles = useStyles();
  const age = formatBirdAge(bird, useToday());
  return (
    <Card style={styles.card}>
      {bird.photoUri !== null && (
        <View style={styles.photoFrame}>
          <StoredPhoto
            fileName={bird.photoUri}
            description={`Photo of ${bird.name}`}
            style={styles.photo}
          />
        </View>
      )}
      <MediaRow leading={bird.photoUri === null && <BirdAvatar bird={bird} size={88} />}>
        <Text variant="heading">{formatBreed(bird) ?? SPECIES_LABELS[bird.species]}</Text>
        {age !== null && <Text>{bird.status === 'deceased' ? `Lived ${age}` : `${age} old`}</Text>}
        <Text variant="caption">
          {bird.hatchDate
            ? `Hatched ${formatDate(bird.hatchDate, 'dayMonthYear')}`
            : 'Age not known'}
        </Text>
        {bird.eggColour !== null && (
          <Row>
            <Text variant="caption">{EGG_COLOUR_LABELS[bird.eggColour]} eggs</Text>
            <EggSwatch eggColour={bird.eggColour} />
          </Row>
        )}
      </MediaRow>
      {bird.notes !== null && <Text>{bird.notes}</Text>}
      <Divider />
      <StatusRow bird={bird} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { overflow: 'hidden' },
  photoFrame: { margin: -SPACING.lg, marginBottom: 0, height: 280, backgroundColor: colors.chip },
  photo: { flex: 1 },
}));
