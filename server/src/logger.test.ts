import { createLogger } from './logger';

function logError(error: Error) {
  const write = jest.fn();
  createLogger('error', { write }).error({ err: error });
  return JSON.parse(write.mock.lastCall[0]).err;
}

it('omits the row that a database error quotes', () => {
  const fields = { code: '23502', detail: 'Failing row contains (secret)' };
  expect(logError(Object.assign(new Error('null value'), fields))).toEqual({
    type: 'Error',
    code: '23502',
    message: 'null value',
    stack: expect.any(String),
  });
});

it("includes the message of an error's cause", () => {
  const error = new Error('Sending failed', { cause: new Error('Invalid login') });
  expect(logError(error).message).toBe('Sending failed: Invalid login');
});
