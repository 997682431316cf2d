import { createFakeWakeLock } from '../../dev/fakes/shared/createFakeWakeLock';
import { runWithWakeLock } from '../runWithWakeLock';

it('keeps the screen awake for a job after an overlapping one has ended', async () => {
  const runtime = { wakeLock: createFakeWakeLock() };

  const isAcquired = await runWithWakeLock(runtime, async () => {
    await runWithWakeLock(runtime, async () => {});
    return runtime.wakeLock.isWakeLockAcquired();
  });

  expect(isAcquired).toBe(true);
});
