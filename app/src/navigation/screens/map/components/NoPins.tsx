import type {ReactNode} from 'react';

import {EmptyState} from '../../../../components/states/EmptyState';
import {ErrorState} from '../../../../components/states/ErrorState';
import {SkeletonList} from '../../../../components/states/SkeletonList';
import {useSession} from '../../../../contexts/SessionContext';
import {selectIsOffline} from '../../../../redux/connectionSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {selectLocationsPhase} from '../../../../redux/locationSlice';

export function NoPins(): ReactNode {
  const {location} = useSession();
  const phase = useAppSelector(selectLocationsPhase);

  if (useAppSelector(selectIsOffline)) {
    return (
      <EmptyState
        icon="map"
        tone="slate"
        message="Colleagues appear here once you are back online."
      />
    );
  }
  switch (phase) {
    case 'loading':
      return <SkeletonList rows={4} />;
    case 'failed':
      return <ErrorState message="The map could not be loaded." onRetry={location.reloadMap} />;
    case 'ready':
      return (
        <EmptyState
          icon="map"
          message="Nobody is sharing a location. Share yours so that colleagues can find you."
        />
      );
  }
}
