const RECEIPT_PATTERN = /^fake-receipt:([\w-]+):([\w.]+):(\d+)$/;

export function createFakeReceipt({transactionId, productId, expiresAt}) {
  return `fake-receipt:${transactionId}:${productId}:${expiresAt}`;
}

export const fakeReceiptVerifier = {
  async verify(receipt) {
    const match = RECEIPT_PATTERN.exec(receipt);
    return match && {transactionId: match[1], productId: match[2], expiresAt: Number(match[3])};
  },
};
