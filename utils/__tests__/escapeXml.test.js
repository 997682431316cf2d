import { escapeXml } from '../escapeXml';

describe('escapeXml', () => {
  it('escapes markup characters and both quotes', () => {
    expect(escapeXml(`Smith & Sons <b>"x's"</b>`)).toBe(
      'Smith &amp; Sons &lt;b&gt;&quot;x&#39;s&quot;&lt;/b&gt;',
    );
  });

  it('escapes text that looks like an entity', () => {
    expect(escapeXml('&amp;')).toBe('&amp;amp;');
  });

  it.each([0x00, 0x0b, 0x0c, 0x1b, 0xd83d, 0xdd27, 0xfffe, 0xffff])(
    'replaces the forbidden code unit %i with a space',
    (codeUnit) => {
      expect(escapeXml(`seal${String.fromCharCode(codeUnit)}leak`)).toBe('seal leak');
    },
  );

  it('keeps tabs, line breaks and surrogate pairs', () => {
    expect(escapeXml('漏水\tТечь\r\nتسرب 🔧')).toBe('漏水\tТечь\r\nتسرب 🔧');
  });
});
