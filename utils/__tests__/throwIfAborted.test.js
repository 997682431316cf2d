import { throwIfAborted } from '../throwIfAborted';

describe('throwIfAborted', () => {
  it('throws an AbortError whatever the abort reason is', () => {
    expect(() => throwIfAborted(AbortSignal.abort('reason'))).toThrow(
      expect.objectContaining({ name: 'AbortError' }),
    );
  });

  it.each([
    ['not aborted', new AbortController().signal],
    ['undefined', undefined],
  ])('returns when signal is %s', (_, signal) => {
    expect(() => throwIfAborted(signal)).not.toThrow();
  });
});
