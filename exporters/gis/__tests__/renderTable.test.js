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

  it('leaves a negative number as it is', () => {
    expect(renderValue(-89.3838)).toContain('\r\n-89.3838\r\n');
  });
});
