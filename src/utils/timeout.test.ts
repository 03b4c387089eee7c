import { runWithTimeout } from './timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves with the result of the operation', async () => {
  expect(await runWithTimeout(1000, async () => 'result')).toBe('result');
});

it('rejects with the error of the operation', async () => {
  const error = new Error('Query failed');
  await expect(runWithTimeout(1000, () => Promise.reject(error))).rejects.toBe(error);
});

it('rejects with TimeoutError after timeoutMs', async () => {
  const result = runWithTimeout(1000, () => new Promise(() => {}));
  jest.advanceTimersByTime(1000);
  await expect(result).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('clears its timer when the operation settles', async () => {
  await runWithTimeout(1000, async () => 'result');
  expect(jest.getTimerCount()).toBe(0);
});
