import { UserError } from './UserError';

/** Logs `error` and its chain of causes. A cancellation or a validation error is not logged. */
export function logError(error) {
  const isValidationError = error instanceof UserError && error.cause === undefined;
  if (error.name !== 'AbortError' && !isValidationError) {
    // React Native's console does not print the `cause` of an error.
    console.error(...listErrorChain(error));
  }
}

function listErrorChain(error) {
  return error?.cause === undefined ? [error] : [error, ...listErrorChain(error.cause)];
}
