import { Image } from 'expo-image';
import type { ReactElement } from 'react';

interface Props {
  size: number;
}

export function Logo({ size }: Props): ReactElement {
  return (
    <Image
      source={require('@/assets/images/logo.png')}
      alt=""
      style={{ width: size, height: size }}
    />
  );
}
