import { sanitizeFileName } from '../sanitizeFileName';

describe('sanitizeFileName', () => {
  it.each([
    ['Unit 3/4: roof', 'Unit 3-4 roof'],
    ['Roof\r\nsurvey?', 'Roof survey'],
    ['.hidden.', 'hidden'],
    ['seal\uD83Dleak', 'seal leak'],
    ['漏水 Течь تسرب 🔧', '漏水 Течь تسرب 🔧'],
    ['???', ''],
    ['CON', ''],
  ])('converts %j to %j', (text, expectedName) => {
    expect(sanitizeFileName(text)).toBe(expectedName);
  });

  it('truncates to 180 bytes at a character boundary', () => {
    expect(sanitizeFileName(`a${'🔧'.repeat(100)}`)).toBe(`a${'🔧'.repeat(44)}`);
  });
});
