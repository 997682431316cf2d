import { MAX_TEXT_LENGTH } from '../../cards/card';
import { getSummaryError, normalizeModelOutput } from '../summary';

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

describe('normalizeModelOutput', () => {
  const references = new Set(['C1-P1']);

  it('starts each bullet with "- ", whatever marker the model used', () => {
    expect(
      normalizeModelOutput('* Leak\r\n\r\n  • Rust\n3. Crack\nGap', 'bullets', references),
    ).toBe('- Leak\n- Rust\n- Crack\n- Gap');
  });

  it('removes Markdown headings and emphasis', () => {
    expect(normalizeModelOutput('## Pumps\n**Leak** `C1-P1`', 'narrative', references)).toBe(
      'Pumps\n\nLeak C1-P1',
    );
  });

  it.each(['-5 °C at the intake', '3.5 bar at the outlet'])('keeps the number in %j', (line) => {
    expect(normalizeModelOutput(line, 'bullets', references)).toBe(`- ${line}`);
  });
});
