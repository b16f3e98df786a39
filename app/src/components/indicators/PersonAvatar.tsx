import type {ReactNode} from 'react';

import {usePresence} from '../../directory/usePresence';
import {usePhotoUri} from '../../media/usePhotoUri';
import {selectEmployee} from '../../redux/directorySlice';
import {useAppSelector} from '../../redux/hooks';
import {Avatar} from './Avatar';

interface PersonAvatarProps {
  employeeId: string;
  size?: number;
  showsPresence?: boolean;
}

export function PersonAvatar({employeeId, size, showsPresence}: PersonAvatarProps): ReactNode {
  const employee = useAppSelector(state => selectEmployee(state, employeeId));
  const photoUri = usePhotoUri(employee?.photoKey ?? null);
  const presence = usePresence(showsPresence ? employeeId : null);
  return (
    <Avatar
      name={employee?.fullName ?? ''}
      photoUri={photoUri}
      size={size}
      isOnline={presence?.isOnline}
    />
  );
}
