import type {Role} from '@earshot/protocol';

/** Who a request or an event is from. */
export interface Caller {
  employeeId: string;
  companyId: string;
  sessionId: string;
  role: Role;
}
