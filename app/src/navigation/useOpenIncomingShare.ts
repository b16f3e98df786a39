import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useServices} from '../contexts/RuntimeContext';
import {selectIsInFront} from '../redux/connectionSlice';
import {useAppSelector} from '../redux/hooks';

/** A share brings the app to the front, and waits with the system until someone is signed in. */
export function useOpenIncomingShare(): void {
  const navigation = useNavigation();
  const {incomingShare} = useServices().cards;
  const isInFront = useAppSelector(selectIsInFront);

  useEffect(() => {
    const shareKey = isInFront && incomingShare.waitingKey();
    if (shareKey) {
      navigation.navigate('ShareIn', {shareKey}, {pop: true});
    }
  }, [incomingShare, isInFront, navigation]);
}
