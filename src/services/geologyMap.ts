import type { Coordinates } from '@/src/lib/formatting';
import type { UnitFeatures } from '@/src/lib/geology/mapFeatures';
import type { MapViewport } from '@/src/lib/geology/mapScale';
import type { MapPoints } from '@/src/lib/geology/mapStyle';

/** An omitted `center` or `zoom` keeps its current value. */
export interface CameraTarget extends Partial<MapViewport> {
  /** The centre is drawn in the middle of the area above this height. */
  paddingBottom: number;
}

/** A view that only draws. Selection, loading and the controls belong to the screen. */
export interface GeologyMapProps extends MapPoints {
  unitFeatures: UnitFeatures;
  selectedUnitId: string | null;
  /** Each new object moves the camera once. While it is null, the view chooses what to show. */
  cameraTarget: CameraTarget | null;
  /** The height that cards or a sheet cover. The logo and attribution must stay above it. */
  bottomInset: number;
  /** May be called on every frame of a movement. */
  onViewportChange: (viewport: MapViewport) => void;
  onPress: (point: Coordinates) => void;
}
