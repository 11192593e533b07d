import { useMemo, useState } from 'react';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import type { Coordinates } from '@/src/lib/formatting';
import { computeDistanceMeters } from '@/src/lib/geology/geometry';
import { computeMetersPerPoint } from '@/src/lib/geology/mapScale';
import { useFieldbookEntries } from '@/src/lib/queries/fieldbook';
import { TOUCH_TARGET_SIZE } from '@/src/theme';
import type { MapCamera } from './useMapCamera';

type Stop = FieldbookEntry & { position: Coordinates };

export interface MapStops {
  positions: Coordinates[];
  /** The stops under the last tap, nearest first. */
  tappedStops: Stop[];
  selectedStop: Stop | undefined;
  /** Returns the stop that a tap at `point` selects, if any. */
  selectStopAt: (point: Coordinates) => Stop | undefined;
  selectNextStop: () => void;
  clearStop: () => void;
}

/** An unfinished draft is not a stop yet. */
function isStop(entry: FieldbookEntry): entry is Stop {
  return (
    entry.position !== null && (entry.kind === 'record' || entry.draft.status.kind !== 'unfinished')
  );
}

/** The user's stops and which one is selected. The camera follows the selection. */
export function useMapStops(camera: MapCamera): MapStops {
  const entries = useFieldbookEntries('capturedAt');
  const stops = useMemo(() => entries.filter(isStop), [entries]);
  const positions = useMemo(() => stops.map(({ position }) => position), [stops]);
  // The tap is kept instead of its stops, so that the selection follows edits and deletions.
  const [tap, setTap] = useState<{ point: Coordinates; zoom: number }>();
  const [stepCount, setStepCount] = useState(0);

  function listStopsAt(point: Coordinates, zoom: number): Stop[] {
    const radiusMeters = (computeMetersPerPoint({ center: point, zoom }) * TOUCH_TARGET_SIZE) / 2;
    const measureDistance = ({ position }: Stop): number => computeDistanceMeters(point, position);
    return stops
      .filter((stop) => measureDistance(stop) <= radiusMeters)
      .sort((first, second) => measureDistance(first) - measureDistance(second));
  }

  const tappedStops = tap ? listStopsAt(tap.point, tap.zoom) : [];
  return {
    positions,
    tappedStops,
    selectedStop: tappedStops[stepCount % tappedStops.length],
    selectStopAt(point) {
      const zoom = camera.getZoom();
      const [nearestStop] = listStopsAt(point, zoom);
      setTap(nearestStop && { point, zoom });
      setStepCount(0);
      if (nearestStop) camera.centerOnPoint(nearestStop.position);
      return nearestStop;
    },
    selectNextStop() {
      const nextStop = tappedStops[(stepCount + 1) % tappedStops.length];
      setStepCount(stepCount + 1);
      if (nextStop) camera.centerOnPoint(nextStop.position);
    },
    clearStop: () => setTap(undefined),
  };
}
