import { AxiosError } from 'axios';

import { ApiError } from '../../api/apiError';
import { queryClient } from '../../api/queryClient';
import { sendWrite } from '../../api/writeConfirmation';

const timeoutError = new ApiError(new AxiosError('timeout', AxiosError.ETIMEDOUT));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

/** Sends a write that times out, and whose first check finds no result. */
async function sendUnconfirmedWrite() {
  const write = {
    key: ['edit', 'post-1'],
    sendRequest: jest.fn().mockRejectedValue(timeoutError),
    findResult: jest.fn().mockResolvedValue(null),
    onLateResult: jest.fn(),
  };
  await expect(sendWrite(write)).rejects.toBe(timeoutError);
  return write;
}

test('reports a commit after minutes of failed checks, without repeating the request', async () => {
  const write = await sendUnconfirmedWrite();
  write.findResult.mockRejectedValue(timeoutError);
  await jest.advanceTimersByTimeAsync(300_000);
  write.findResult.mockResolvedValue('saved');
  await jest.advanceTimersByTimeAsync(300_000);

  expect(write.onLateResult.mock.calls).toEqual([['saved']]);
  expect(write.sendRequest).toHaveBeenCalledTimes(1);
});

test('stops after five checks that find no effect', async () => {
  const write = await sendUnconfirmedWrite();
  await jest.advanceTimersByTimeAsync(300_000);

  expect(write.findResult).toHaveBeenCalledTimes(5);
  expect(write.onLateResult).not.toHaveBeenCalled();
});

test("does not report the result of the member's retry a second time", async () => {
  const write = await sendUnconfirmedWrite();
  write.sendRequest.mockResolvedValue('saved');
  write.findResult.mockResolvedValue('saved');

  await expect(sendWrite(write)).resolves.toBe('saved');
  await jest.advanceTimersByTimeAsync(300_000);
  expect(write.onLateResult).not.toHaveBeenCalled();
});
