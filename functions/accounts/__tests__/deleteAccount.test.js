import {deleteAccount} from '../deleteAccount.js';

describe('deleteAccount', () => {
  it.each([
    ['more than 5 minutes old', Date.now() / 1000 - 301],
    ['absent', undefined],
  ])('refuses a token whose auth_time is %s', async (description, authTime) => {
    const request = deleteAccount.run({auth: {uid: 'user', token: {auth_time: authTime}}, data: {}});

    await expect(request).rejects.toMatchObject({details: {errorCode: 'recent-sign-in-required'}});
  });
});
