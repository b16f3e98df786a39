import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {selectTapped, tapFollowed} from '../redux/alertsSlice';
import {useAppSelector} from '../redux/hooks';

export function useOpenTappedNotification(): void {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const tapped = useAppSelector(selectTapped);

  useEffect(() => {
    if (!tapped) {
      return;
    }
    if (tapped.kind === 'chat') {
      navigation.navigate('Conversation', {conversationId: tapped.id}, {pop: true});
    } else {
      navigation.navigate('Channel', {channelId: tapped.id}, {pop: true});
    }
    dispatch(tapFollowed());
  }, [dispatch, navigation, tapped]);
}
