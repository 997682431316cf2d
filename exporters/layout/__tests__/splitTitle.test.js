import { splitTitle } from '../splitTitle';

it('does not make the first item of a list the title', () => {
  const lines = ['1. Replace isolator', '2. Re-seal worktop'];

  expect(splitTitle(lines)).toEqual({ title: null, bodyLines: lines });
});
