import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Coordinates } from '@/src/lib/formatting';
import type { MapViewport } from '@/src/lib/geology/mapScale';
import type { CameraTarget } from '@/src/services/geologyMap';

/** The search area fills a phone's screen at this zoom. */
const LOCAL_ZOOM = 12;
/** Below this zoom the search area is too small on screen to read or tap. */
const MIN_SEARCH_ZOOM = 8;
/** Keeps a centred point above its card on a small screen. */
const CARD_PADDING = 140;
const DEBOUNCE_MS = 300;
/** About 100 m. */
const FOLLOW_TOLERANCE_DEGREES = 0.001;

export interface MapCamera {
  cameraTarget: CameraTarget | null;
  /** Where the camera came to rest; null before that and when it is zoomed too far out. */
  searchCenter: Coordinates | null;
  /** Changes on every frame of a movement, so it is a store and renders only its subscribers. */
  liveViewport: StoreApi<MapViewport | null>;
  getZoom: () => number;
  moveCamera: (target: CameraTarget) => void;
  /** Also zooms in from a view that is too wide for a lookup. */
  centerOnPoint: (center: Coordinates) => void;
  /** Takes effect as soon as there is a position. */
  centerOnUser: () => void;
  handleViewportChange: (viewport: MapViewport) => void;
}

function areNearby(first: Coordinates, second: Coordinates): boolean {
  return Math.hypot(first.lat - second.lat, first.lon - second.lon) < FOLLOW_TOLERANCE_DEGREES;
}

/** Centres on the first `userPosition`, and follows it until the map is panned away. */
export function useMapCamera(userPosition: Coordinates | null): MapCamera {
  const [cameraTarget, setCameraTarget] = useState<CameraTarget | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [centeredPosition, setCenteredPosition] = useState<Coordinates | null>(null);
  const [liveViewport] = useState(() => createStore<MapViewport | null>(() => null));
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function getZoom(): number {
    return liveViewport.getState()?.zoom ?? LOCAL_ZOOM;
  }

  function centerCamera(center: Coordinates, zoom: number): void {
    setCenteredPosition(center);
    setCameraTarget({ center, zoom, paddingBottom: cameraTarget?.paddingBottom ?? 0 });
    setViewport({ center, zoom });
  }

  const isFollowing = viewport && centeredPosition && areNearby(viewport.center, centeredPosition);
  if (userPosition && !centeredPosition) {
    centerCamera(userPosition, LOCAL_ZOOM);
  } else if (userPosition && isFollowing && !areNearby(userPosition, centeredPosition)) {
    centerCamera(userPosition, viewport.zoom);
  }

  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  return {
    cameraTarget,
    searchCenter: viewport && viewport.zoom >= MIN_SEARCH_ZOOM ? viewport.center : null,
    liveViewport,
    getZoom,
    moveCamera: setCameraTarget,
    centerOnPoint(center) {
      const zoom = getZoom() < MIN_SEARCH_ZOOM ? LOCAL_ZOOM : getZoom();
      setCameraTarget({ center, zoom, paddingBottom: CARD_PADDING });
    },
    centerOnUser() {
      setCameraTarget(cameraTarget && { paddingBottom: 0 });
      setCenteredPosition(null);
    },
    handleViewportChange(newViewport) {
      liveViewport.setState(newViewport);
      clearTimeout(debounceTimer.current);
      debounceTimer.current = setTimeout(() => setViewport(newViewport), DEBOUNCE_MS);
    },
  };
}
