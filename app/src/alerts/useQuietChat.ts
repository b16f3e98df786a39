import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {chatBlurred, chatFocused} from '../redux/alertsSlice';

/** Holds a chat's notifications back while its screen is the one on top. */
export function useQuietChat(conversationId: string): void {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(chatFocused(conversationId));
      return () => dispatch(chatBlurred(conversationId));
    }, [dispatch, conversationId]),
  );
}
