import { parseInheritRadius } from '../inheritance';

describe('parseInheritRadius', () => {
  it.each([
    ['10', 10],
    [' 250 ', 250],
    ['250m', 250],
    ['1,000 M', 1000],
    ['10\u202f000', 10_000],
    ['５００', 500],
  ])('reads "%s" as %d', (input, expectedRadiusM) => {
    expect(parseInheritRadius(input)).toBe(expectedRadiusM);
  });

  it.each(['', 'far', '9', '10001', '-50', '12.5', '12,5', '1e3', '20 km', '100 ft'])(
    'rejects "%s" with the allowed range',
    (input) => {
      expect(() => parseInheritRadius(input)).toThrow('from 10 to 10,000 meters');
    },
  );
});
