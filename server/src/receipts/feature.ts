import {type ReceiptState, idField} from '@earshot/protocol';

import {GroupCommit} from '../db/groupCommit';
import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {deliveryReport} from './deliveryReport';
import {type NewReceipt, recordReceipts} from './recordReceipts';

export function receiptsFeature(services: Services): Feature {
  const batches = new GroupCommit<NewReceipt>((companyId, receipts) =>
    recordReceipts(services, companyId, receipts),
  );

  async function record(
    from: Connection,
    messageIds: string[],
    state: ReceiptState,
  ): Promise<void> {
    const {companyId, employeeId} = from.caller;
    const receipts = messageIds.map(messageId => ({messageId, employeeId, state}));
    await batches.add(companyId, receipts);
    from.send({type: 'receipt.ack', data: {messageIds, state}});
  }

  return {
    routes({signedIn}) {
      signedIn.get('/messages/:id/receipts', async (req, res) => {
        const id = idField.parse(req.params.id);
        res.json({receipts: await deliveryReport(services, callerOf(res), id)});
      });
    },
    events: {
      'receipt.delivered': (from, {messageIds}) => record(from, messageIds, 'delivered'),
      'receipt.read': (from, {messageIds}) => record(from, messageIds, 'read'),
    },
  };
}
