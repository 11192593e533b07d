import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MAP_STYLE } from '@/src/lib/geology/mapStyle';
import type { CameraTarget } from '../geologyMap';

const WORLD_VIEW: CameraTarget = { center: { lat: 25, lon: -30 }, zoom: 1, paddingBottom: 0 };

interface Props {
  target: CameraTarget | null;
}

function buildCameraStop({ center, zoom, paddingBottom }: CameraTarget): CameraStop {
  return {
    centerCoordinate: center && [center.lon, center.lat],
    zoomLevel: zoom,
    padding: { paddingTop: 0, paddingLeft: 0, paddingRight: 0, paddingBottom },
  };
}

/** Moves by command, because equal props would not return the camera after a pan. */
export function MapCamera({ target }: Props): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initialStop] = useState(() => buildCameraStop(target ?? WORLD_VIEW));
  const animationDuration = useReducedMotion() ? 0 : MAP_STYLE.cameraDurationMs;

  useEffect(() => {
    if (!target) return;
    cameraRef.current?.setCamera({
      ...buildCameraStop(target),
      animationMode: 'easeTo',
      animationDuration,
    });
  }, [target, animationDuration]);

  return <Camera ref={cameraRef} defaultSettings={initialStop} />;
}
