import {useEffect, useEffectEvent, useState} from 'react';

import type {Region} from '../../../device/places/types';
import type {Pin} from '../../../location/pins';
import {regionAround} from '../../../location/regions';
import {type MapFocus, pinInFocus} from './mapFocus';

/** Where the map is sent: around everyone at first, and to a pin each time that one is asked for. */
export function useMapTarget(pins: Pin[], focus?: MapFocus): [Region, (target: Region) => void] {
  const focused = pinInFocus(pins, focus);
  const [target, setTarget] = useState(() => regionAround(focused ? [focused] : pins));

  // Not when the pin moves, which would pull the map from under a finger.
  const showFocused = useEffectEvent(() => focused && setTarget(regionAround([focused])));
  useEffect(() => showFocused(), [focus, focused?.id]);

  return [target, setTarget];
}
