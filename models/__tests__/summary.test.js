import { MAX_TEXT_LENGTH } from '../card';
import { getSummaryError } from '../summary';

describe('getSummaryError', () => {
  const photos = [{ reference: 'C1-P1' }];

  it('accepts IDs that are in the report', () => {
    expect(getSummaryError('Leak c1-p1', photos)).toBeNull();
  });

  it('names each ID that is not in the report once', () => {
    expect(getSummaryError('c9-p1, C1-P1, C1-P2, C9-P1', photos)).toBe(
      'This report has no photo C9-P1, C1-P2. Correct or remove them, then save.',
    );
  });

  it('refuses text over the length limit', () => {
    expect(getSummaryError('a'.repeat(MAX_TEXT_LENGTH + 1), photos)).toMatch(/^Maximum 50,000/);
  });
});
