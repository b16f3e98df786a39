import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {CallBar} from './CallBar';
import {LiveChannelBar} from './LiveChannelBar';
import {LocationBar} from './LocationBar';

/** A shared location, a minimised call and a live channel, on whichever screen is in front. */
export function ActivityBars(): ReactNode {
  return (
    useIsFocused() && (
      <>
        <LocationBar />
        <CallBar />
        <LiveChannelBar />
      </>
    )
  );
}
