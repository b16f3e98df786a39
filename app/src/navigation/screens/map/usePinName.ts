import {useSession} from '../../../contexts/SessionContext';
import type {Pin} from '../../../location/pins';
import {selectEmployeesById} from '../../../redux/directorySlice';
import {useAppSelector} from '../../../redux/hooks';

/** Whose a pin is: a colleague's name, or "You". */
export function usePinName(): (pin: Pin) => string {
  const {employeeId: ownId} = useSession();
  const employees = useAppSelector(selectEmployeesById);
  return ({employeeId}) =>
    employeeId === ownId ? 'You' : (employees[employeeId]?.fullName ?? 'Colleague');
}
