import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useSession} from '../../../contexts/SessionContext';
import {selectIsInFront} from '../../../redux/connectionSlice';
import {useAppSelector} from '../../../redux/hooks';
import {selectOwnShare} from '../../../redux/locationSlice';

/** Checked again whenever it may have changed, such as on the way back from Settings. */
export function useLocationAllowed(): boolean {
  const {services, inBackground} = useSession();
  const isInFront = useAppSelector(selectIsInFront);
  const ownShare = useAppSelector(selectOwnShare);
  const isFocused = useIsFocused();
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(
    () => inBackground(services.permissions.has('location').then(setIsAllowed)),
    [services, inBackground, isInFront, isFocused, ownShare],
  );

  return isAllowed;
}
