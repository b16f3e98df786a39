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

  // Again when the live pins first arrive. Not when one moves, which would pull at a finger's pan.
  const reframe = useEffectEvent(() => setTarget(frame()));
  useEffect(() => reframe(), [focus, focused?.id, phase]);

  return [target, setTarget];
}
