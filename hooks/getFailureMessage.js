import { UserError } from '../utils/UserError';

/** Returns the message of a UserError. It logs any other `error`, and returns `defaultMessage`. */
export function getFailureMessage(error, defaultMessage) {
  if (error instanceof UserError) {
    return error.message;
  }
  console.error(error);
  return defaultMessage;
}
