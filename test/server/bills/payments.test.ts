import {sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';

import {readPdf} from '../../support/readPdf';
import {serverForFile} from '../../support/serverForFile';
import {openClinic} from './openClinic';

const server = await serverForFile();

describe('payments', () => {
  test.each(['page', 'slip'])('a patient gets their receipt as a %s', async paper => {
    const {patient, linkPatient, newBill, pay} = await openClinic(server);
    const bill = await newBill(0, {lines: [{name: '#x *Gauze* $1', amount: 30050}]});
    await pay(bill, 20000, {method: 'upi'});
    const own = await linkPatient(patient);
    const [{text}] = await readPdf(
      (await own.call('get', `/bills/${bill.id}/pdf?paper=${paper}`)).bytes,
    );
    for (const part of ['#x *Gauze* $1', '₹300.50', 'Receipt 1', 'UPI', 'Due', '₹100.50']) {
      expect(text).toContain(part);
    }
  });

  test('refunds sent at once never exceed what was paid, and leave no gap', async () => {
    const {desk, newBill, pay} = await openClinic(server);
    const bill = await newBill(30000);
    await pay(bill, 30000);
    const refund = reason =>
      desk.call('post', `/bills/${bill.id}/payments`, {
        body: {amount: -10000, method: 'cash', reason},
      });
    expect((await refund(' ')).body).toMatchObject({code: 'refund_needs_reason', field: 'reason'});
    const replies = await Promise.all(Array.from({length: 12}, () => refund('Mistake')));
    expect(replies.filter(({status}) => status === 201)).toHaveLength(3);
    expect(replies.filter(({body}) => body.code === 'refund_too_high')).toHaveLength(9);
    expect(await pay(bill, 100)).toMatchObject({receiptNumber: 5});
  });

  test.each(['update payments set amount = 1', 'delete from payments', 'truncate payments'])(
    'the database refuses "%s"',
    async statement => {
      await expect(server.db.execute(sql.raw(statement))).rejects.toMatchObject({
        cause: {message: 'A payment never changes'},
      });
    },
  );
});
