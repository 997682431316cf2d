import { normalizeModelOutput } from '../summary';

describe('normalizeModelOutput', () => {
  const prompt = 'Photos: C1-P1';

  it('starts each bullet with "- ", whatever marker the model used', () => {
    expect(normalizeModelOutput('* Leak\r\n\r\n  • Rust\n3. Crack\nGap', 'bullets', prompt)).toBe(
      '- Leak\n- Rust\n- Crack\n- Gap',
    );
  });

  it('removes Markdown headings and emphasis', () => {
    expect(normalizeModelOutput('## Pumps\n**Leak** `C1-P1`', 'narrative', prompt)).toBe(
      'Pumps\n\nLeak C1-P1',
    );
  });

  it.each(['-5 °C at the intake', '3.5 bar at the outlet'])('keeps the number in %j', (line) => {
    expect(normalizeModelOutput(line, 'bullets', prompt)).toBe(`- ${line}`);
  });
});
