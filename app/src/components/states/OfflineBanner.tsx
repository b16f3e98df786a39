import type {ReactNode} from 'react';

import {selectIsOffline} from '../../redux/connectionSlice';
import {useAppSelector} from '../../redux/hooks';
import {Banner} from './Banner';

export function OfflineBanner(): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) {
    return null;
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      message="You are offline. Earshot will catch up by itself."
    />
  );
}
