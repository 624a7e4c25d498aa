import {randomUUID} from 'node:crypto';
import {createFakeReceipt} from '../../dev/functions/fakeReceipts';
import {DAY_MS} from '../../functions/domain/dates';
import {createDentist, lapseSubscription} from '../support/accounts';
import {readDocument} from '../support/adminDocuments';
import {callAs} from '../support/clients';
import {buildRefusal} from './support/refusals';

let dentist;
let purchase;

const verifyPurchase = (account, overrides) =>
  callAs(account, 'verifyPurchase', {receipt: createFakeReceipt({...purchase, ...overrides})});
const readSubscription = () => readDocument(`subscriptions/${dentist.userId}`);

beforeEach(async () => {
  dentist = await createDentist({isSubscribed: false});
  purchase = {transactionId: randomUUID(), productId: 'cuspline.yearly', expiresAt: Date.now() + 365 * DAY_MS};
});

describe('verifyPurchase', () => {
  it('writes the subscription that the receipt confirms', async () => {
    await verifyPurchase(dentist);

    expect(await readSubscription()).toMatchObject({
      userId: dentist.userId,
      active: true,
      productId: 'cuspline.yearly',
      expiresAt: purchase.expiresAt,
    });
  });

  it('renews a lapsed subscription', async () => {
    await lapseSubscription(dentist);

    await verifyPurchase(dentist);

    expect(await readSubscription()).toMatchObject({expiresAt: purchase.expiresAt});
  });

  it.each([
    ['the same receipt', {}],
    ['an older receipt', {transactionId: randomUUID(), expiresAt: Date.now() + DAY_MS}],
  ])('keeps the expiry when %s is restored', async (description, overrides) => {
    await verifyPurchase(dentist);

    await verifyPurchase(dentist, overrides);

    expect(await readSubscription()).toMatchObject({expiresAt: purchase.expiresAt});
  });

  it("refuses another account's receipt", async () => {
    await verifyPurchase(await createDentist());

    await expect(verifyPurchase(dentist)).rejects.toMatchObject(buildRefusal('receipt-already-used'));
  });

  it("accepts a deleted account's receipt", async () => {
    const previousAccount = await createDentist();
    await verifyPurchase(previousAccount);
    await callAs(previousAccount, 'deleteAccount');

    await verifyPurchase(dentist);

    expect(await readSubscription()).toMatchObject({active: true});
  });

  it('refuses a receipt that the store does not confirm', async () => {
    const request = callAs(dentist, 'verifyPurchase', {receipt: 'not-a-receipt'});

    await expect(request).rejects.toMatchObject(buildRefusal('receipt-invalid'));
  });
});
