/** An expected failure. `message` is written for the app's user and is shown unchanged. */
export class UserError extends Error {
  name = 'UserError';
}
