import {createFunctions} from './createFunctions.js';

// No store is connected, so no receipt can be confirmed. docs/integrations.md describes how to connect one.
const receiptVerifier = {verify: async () => null};

export const {registerAccount, verifyPurchase} = createFunctions({receiptVerifier});
