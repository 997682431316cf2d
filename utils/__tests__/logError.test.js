import { logError } from '../logError';
import { UserError } from '../UserError';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

afterEach(() => jest.restoreAllMocks());

it('logs a UserError with its cause', () => {
  const cause = new Error('SQLITE_FULL');
  const error = new UserError('Not enough space', { cause });

  logError(error);

  expect(console.error).toHaveBeenCalledWith(error, cause);
});

it('does not log a validation error', () => {
  logError(new UserError('Maximum 12 photos'));

  expect(console.error).not.toHaveBeenCalled();
});
