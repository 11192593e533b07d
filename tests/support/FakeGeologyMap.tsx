import { View } from 'react-native';
import type { GeologyMapProps } from '@/src/services/geologyMap';

/** Draws nothing. A test reads its props and fires its events through the "geology-map" test ID. */
export function FakeGeologyMap(props: GeologyMapProps) {
  return <View testID="geology-map" {...props} />;
}
