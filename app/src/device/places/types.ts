import type {ComponentType, ReactNode} from 'react';

import type {Position} from '@earshot/protocol';

import type {Cancel} from '../types';

export type Point = Pick<Position, 'lat' | 'lng'>;

/** A part of the map: its centre, and its height and width in degrees. */
export interface Region extends Point {
  latSpan: number;
  lngSpan: number;
}

export interface MapMarker extends Point {
  id: string;
  /** For screen readers. */
  label: string;
  /** Drawn with its centre on the point. */
  view: ReactNode;
  onPress?(): void;
}

export interface MapProps {
  /** The map moves to show this each time that it is a new object. */
  target: Region;
  markers: MapMarker[];
  /** How much of its foot is covered. Regions leave that part out. */
  bottomInset?: number;
  onMoved?(shown: Region): void;
}

export interface TrackingNotice {
  title: string;
  body: string;
}

export interface PlacesDevice {
  /** Whether location is switched on for the whole phone. */
  isSwitchedOn(): Promise<boolean>;
  /** May take long indoors, and rejects if the phone cannot tell. */
  locate(): Promise<Position>;
  /**
   * Has the system report positions, and show that it does, even once the app has been closed.
   * Android allows this only while the app is in front.
   */
  startTracking(notice: TrackingNotice): Promise<void>;
  /** Shows tracking that the system has resumed with no screen. False if it cannot be seen. */
  showTracking(notice: TrackingNotice): Promise<boolean>;
  stopTracking(): Promise<void>;
  onTracked(listener: (position: Position) => void): Cancel;
  /** The address that shows a point in the phone's own maps app. */
  mapsUrlOf(point: Point): string;
  /** Fills its parent. Null in an Android build that has no Maps key. */
  MapView: ComponentType<MapProps> | null;
}
