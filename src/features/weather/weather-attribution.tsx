import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useServices } from '@/services/services';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

export function WeatherAttribution(): ReactNode {
  const { weather } = useServices();
  if (!weather) return null;
  const { label, url } = weather.attribution;
  if (!url) return <Text variant="caption">{label}</Text>;
  return (
    <Touchable role="link" label={label} onPress={() => Linking.openURL(url)}>
      <Row>
        <Text variant="caption" color="accent">
          {label}
        </Text>
        <Icon source={ExternalLink} color="accent" size={14} />
      </Row>
    </Touchable>
  );
}
