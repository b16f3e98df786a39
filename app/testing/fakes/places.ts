import {createElement, useEffect} from 'react';
import {Pressable} from 'react-native';

import type {Position} from '@earshot/protocol';

import type {MapProps, PlacesDevice, Point, TrackingNotice} from '../../src/device/places/types';

function MarkerButtons({target, markers, onMoved}: MapProps) {
  useEffect(() => onMoved?.(target), [onMoved, target]);
  return markers.map(({id, label, view, onPress}) =>
    createElement(Pressable, {key: id, role: 'button', 'aria-label': label, onPress}, view),
  );
}

class FakePlaces implements PlacesDevice {
  position: Position = {lat: 51.95, lng: 1.31, accuracyM: 8};
  switchedOn = true;
  isTracking = false;
  /** What tells the phone's owner of the tracking. */
  notice: TrackingNotice | null = null;
  MapView: PlacesDevice['MapView'] = MarkerButtons;
  private readonly listeners = new Set<(position: Position) => void>();

  isSwitchedOn = async () => this.switchedOn;
  locate = async () => this.position;
  mapsUrlOf = ({lat, lng}: Point) => `geo:${lat},${lng}`;

  async startTracking(notice: TrackingNotice) {
    this.isTracking = true;
    this.notice = notice;
  }

  async showTracking(notice: TrackingNotice) {
    this.notice = notice;
    return true;
  }

  async stopTracking() {
    this.isTracking = false;
    this.notice = null;
  }

  onTracked(listener: (position: Position) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  walkNorth(metres: number): void {
    this.position = {...this.position, lat: this.position.lat + metres / 111_320};
    if (this.isTracking) {
      this.listeners.forEach(listener => listener(this.position));
    }
  }
}

export function createFakePlaces() {
  return new FakePlaces();
}
