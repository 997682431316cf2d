import { renderCsv } from '../renderTable';

function renderValue(value) {
  return renderCsv({ fields: [{ name: 'value', getValue: () => value }], records: [{}] });
}

describe('renderCsv', () => {
  it('starts with a byte order mark', () => {
    expect(renderValue('a')).toBe('\uFEFFvalue\r\na\r\n');
  });

  it('quotes a value that contains a comma or a quote', () => {
    expect(renderValue('Miejscowość, "A"')).toContain('\r\n"Miejscowość, ""A"""\r\n');
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '=1+\n1'])(
    'prefixes the formula %j with an apostrophe',
    (formula) => {
      expect(renderValue(formula)).toContain(`\r\n"'${formula}"\r\n`);
    },
  );

  it.each(['Reading;=1+1;end', 'Reading; +1;end', 'Reading;"=1+1";end', 'Reading\n@SUM(A1);end'])(
    'gives no formula if %j is read with ";" as the separator',
    (text) => {
      const cells = renderValue(text).split(/[;\r\n]/);

      expect(cells.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
    },
  );

  it('leaves a semicolon before other text as it is', () => {
    expect(renderValue('Dry; no leak')).toContain('\r\nDry; no leak\r\n');
  });

  it('leaves a negative number as it is', () => {
    expect(renderValue(-89.3838)).toContain('\r\n-89.3838\r\n');
  });
});
