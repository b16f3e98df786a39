import {selectIsInFront, selectIsOnline} from '../redux/connectionSlice';
import {
  locationsChanged,
  locationsFailed,
  locationsRead,
  selectIsMapOpen,
} from '../redux/locationSlice';
import type {RootState} from '../redux/slices';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';

function selectIsWatching(state: RootState): boolean {
  return selectIsMapOpen(state) && selectIsInFront(state) && selectIsOnline(state);
}

/** Has the server send positions while the map is being looked at. Returns a way to ask again. */
export function followColleagues({socket, store, onClose}: SessionCore): () => void {
  function tellServer(): void {
    socket.send('location.watch', {isWatching: selectIsWatching(store.getState())});
  }

  socket.on('location.all', ({locations}) => store.dispatch(locationsRead(locations)));
  socket.on('location.changed', changes => store.dispatch(locationsChanged(changes)));
  socket.on('error', ({event}) => {
    if (event === 'location.watch') {
      store.dispatch(locationsFailed());
    }
  });
  onClose(watch(store, selectIsWatching, tellServer));
  return tellServer;
}
