import { useNavigation, type ErrorBoundaryProps } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

/** The fallback that expo-router renders in place of a route that threw `error`. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstInStack = navigation.getState()?.routes[0]?.key === route.key;

  return (
    <Screen title="Sorry" navigationControl={isFirstInStack ? null : undefined}>
      <EmptyState
        icon={TriangleAlert}
        title="This screen couldn’t be shown"
        message="Everything you have saved is still here."
        action={{ label: 'Try again', onPress: retry }}
      />
      <Text variant="small" align="center" selectable>
        {error.message}
      </Text>
    </Screen>
  );
}
