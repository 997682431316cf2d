import { spawnSync } from 'node:child_process';

export const { TEST_DATA_DIRECTORY } = process.env;

/** Like `it`, but reports a skip unless TEST_DATA_DIRECTORY is set. */
export const itWithTestData = TEST_DATA_DIRECTORY ? it : it.skip;

/** Returns the standard output of a program, which must exit with 0 and print no warning. */
export function runWithoutWarning(program, args, options) {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    ...options,
  });
  expect({ error, status, stderr }).toEqual({ status: 0, stderr: '' });
  return stdout;
}
