import {createImportQueue} from '../importQueue';

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

const runPendingImport = () => new Promise(() => {});

describe('the import queue', () => {
  it('starts no import while the previous one is running', async () => {
    const {enqueue} = createImportQueue().getState();
    const runSecondImport = jest.fn();

    enqueue(runPendingImport);
    enqueue(runSecondImport);
    await flushPromises();

    expect(runSecondImport).not.toHaveBeenCalled();
  });

  it('counts a failed import as settled', async () => {
    const queue = createImportQueue();

    queue.getState().enqueue(() => Promise.reject(new Error('Decoding failed')));
    queue.getState().enqueue(runPendingImport);
    await flushPromises();

    expect(queue.getState()).toMatchObject({settledCount: 1, totalCount: 2, errorCodes: ['unexpected']});
  });

  it('resets its progress and errors for a new batch', async () => {
    const queue = createImportQueue();
    queue.getState().enqueue(() => Promise.reject(new Error('Decoding failed')));
    await flushPromises();

    queue.getState().enqueue(runPendingImport);

    expect(queue.getState()).toMatchObject({settledCount: 0, totalCount: 1, errorCodes: []});
  });
});
