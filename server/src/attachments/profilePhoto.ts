import type {Transaction} from 'sequelize';

import {MAX_PROFILE_PHOTO_BYTES} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import type {EmployeeRow} from '../employees/models';
import {Refusal, notFound} from '../refusal';
import type {Services} from '../services';
import {recordEmployeeChanges} from '../sync/directoryChanges';
import {discardWhere} from './discard';
import {claimAttachment} from './linkAttachments';

const PHOTO_MIMES = ['image/jpeg', 'image/png', 'image/webp'];

async function claimPhoto(
  services: Services,
  senderId: string,
  attachmentId: string,
  transaction: Transaction,
): Promise<void> {
  const claim = {attachmentId, senderId, messageId: null};
  const photo = await claimAttachment(services, claim, transaction);
  if (!photo) {
    throw notFound('attachment');
  }
  if (!PHOTO_MIMES.includes(photo.mime) || photo.sizeBytes > MAX_PROFILE_PHOTO_BYTES) {
    throw new Refusal(400, 'invalid', 'A profile photo is a JPEG, PNG or WebP of at most 1 MB');
  }
}

/** Null removes the photo. */
export function setProfilePhoto(
  services: Services,
  {employeeId, companyId}: Caller,
  attachmentId: string | null,
): Promise<EmployeeRow> {
  return services.db.transaction(async transaction => {
    const employee = await services.db.Employee.findByPk(employeeId, {
      lock: transaction.LOCK.NO_KEY_UPDATE,
      rejectOnEmpty: true,
      transaction,
    });
    if (employee.photoKey === attachmentId) {
      return employee;
    }
    if (attachmentId) {
      await claimPhoto(services, employeeId, attachmentId, transaction);
    }
    if (employee.photoKey) {
      await discardWhere(services, {id: employee.photoKey}, transaction);
    }
    await employee.update({photoKey: attachmentId}, {transaction});
    await recordEmployeeChanges(services, companyId, [employeeId], transaction);
    return employee;
  });
}
