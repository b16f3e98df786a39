import {z} from 'zod';

import {memberIdsField} from './conversations';
import {nameField} from './fields';

export interface BusinessGroup {
  /** Also the id of its conversation. */
  id: string;
  companyId: string;
  name: string;
  memberIds: string[];
  createdBy: string;
}

/** `POST /admin/groups` */
export const groupRequest = z.object({name: nameField, memberIds: memberIdsField});
export type GroupRequest = z.output<typeof groupRequest>;

/** `PATCH /admin/groups/:id` */
export const groupChanges = groupRequest.partial();
export type GroupChanges = z.output<typeof groupChanges>;
