import {useEffect, useEffectEvent, useState} from 'react';

import type {Region} from '../../../device/places/types';
import type {Pin} from '../../../location/pins';
import {regionAround} from '../../../location/regions';
import {useAppSelector} from '../../../redux/hooks';
import {selectLocationsPhase} from '../../../redux/locationSlice';
import {type MapFocus, pinInFocus} from './mapFocus';

/** Where the map is sent: to the pin that was asked for, or else around everyone. */
export function useMapTarget(pins: Pin[], focus?: MapFocus): [Region, (target: Region) => void] {
  const phase = useAppSelector(selectLocationsPhase);
  const focused = pinInFocus(pins, focus);
  const frame = (): Region => regionAround(focused ? [focused] : pins);
  const [target, setTarget] = useState(frame);

  // Again as the live pins and the sent ones arrive, in either order. Not when a pin moves, which
  // would pull at a finger's pan.
  const hasSentPins = pins.some(pin => pin.conversationId !== null);
  const reframe = useEffectEvent(() => setTarget(frame()));
  useEffect(() => reframe(), [focus, focused?.id, phase, hasSentPins]);

  return [target, setTarget];
}
