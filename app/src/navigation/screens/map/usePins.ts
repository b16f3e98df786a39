import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {DAY_MS, DELETE_WINDOW_MS, SECOND_MS} from '@earshot/protocol';

import {useSession} from '../../../contexts/SessionContext';
import {useNow} from '../../../hooks/useNow';
import {type LocationMessage, type Pin, pinsOf} from '../../../location/pins';
import {useAppSelector} from '../../../redux/hooks';
import {mapShown, selectLocations} from '../../../redux/locationSlice';
import type {MapFocus} from './mapFocus';

/** An older location message is still shown when it is opened from its chat. */
const MESSAGES_SHOWN_FOR_MS = DAY_MS;
const REFRESH_MS = 15 * SECOND_MS;

/** The pins of the Map tab, kept current while it is in front. */
export function usePins(focus?: MapFocus): Pin[] {
  const {messenger, socket, store, inBackground} = useSession();
  const now = useNow(REFRESH_MS);
  const shares = useAppSelector(selectLocations);
  const [recent, setRecent] = useState<LocationMessage[]>([]);

  useFocusEffect(
    useCallback(() => {
      function readRecent(): void {
        const since = socket.serverNow() - MESSAGES_SHOWN_FOR_MS;
        inBackground(messenger.findByKind('location', since).then(setRecent));
      }
      readRecent();
      const stopReading = messenger.on('changed', readRecent);
      store.dispatch(mapShown(true));
      return () => {
        stopReading();
        store.dispatch(mapShown(false));
      };
    }, [messenger, socket, store, inBackground]),
  );

  // One that is young enough to be deleted is left to `recent`, which notices when it is.
  const opened = focus && 'message' in focus ? [focus.message] : [];
  const older = opened.filter(
    ({id, createdAt}) =>
      now - Date.parse(createdAt) > DELETE_WINDOW_MS && !recent.some(message => message.id === id),
  );
  return pinsOf(shares, [...recent, ...older], now);
}
