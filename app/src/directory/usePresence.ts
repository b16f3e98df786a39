import {useEffect} from 'react';

import type {Presence} from '@earshot/protocol';

import {useSession} from '../contexts/SessionContext';
import {selectPresence} from '../redux/directorySlice';
import {useAppSelector} from '../redux/hooks';

/** A colleague's presence, kept current while the component is mounted. Undefined if unknown. */
export function usePresence(employeeId: string | null): Presence | undefined {
  const {directory} = useSession();
  useEffect(
    () => (employeeId ? directory.watchPresence(employeeId) : undefined),
    [directory, employeeId],
  );
  return useAppSelector(state => (employeeId ? selectPresence(state, employeeId) : undefined));
}
