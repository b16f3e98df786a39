import type {ReactNode} from 'react';

import {Banner} from '../../../../components/states/Banner';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import type {Pin} from '../../../../location/pins';
import {selectEmployeeName} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import {selectLocationsPhase} from '../../../../redux/locationSlice';
import {type MapFocus, pinInFocus} from '../mapFocus';
import {useLocationAllowed} from '../useLocationAllowed';

interface MapNoticesProps {
  pins: Pin[];
  focus?: MapFocus;
}

export function MapNotices({pins, focus}: MapNoticesProps): ReactNode {
  const {services, location, employeeId} = useSession();
  const attempt = useAttempt();
  const isAllowed = useLocationAllowed();
  const phase = useAppSelector(selectLocationsPhase);
  const soughtId = focus && 'employeeId' in focus ? focus.employeeId : employeeId;
  const soughtName = useAppSelector(state => selectEmployeeName(state, soughtId));
  const isSoughtMissing = soughtId !== employeeId && phase === 'ready' && !pinInFocus(pins, focus);

  return (
    <>
      {!isAllowed && (
        <Banner
          icon="location-outline"
          message="Earshot needs your location to show colleagues where you are."
          action={{label: 'Settings', onPress: () => attempt(services.permissions.openSettings())}}
        />
      )}
      {isSoughtMissing && (
        <Banner icon="location-outline" message={`No location is being shared by ${soughtName}.`} />
      )}
      {phase === 'failed' && pins.length > 0 && (
        <Banner
          icon="location-outline"
          message="These positions may be out of date."
          action={{label: 'Retry', onPress: location.reloadMap}}
        />
      )}
    </>
  );
}
