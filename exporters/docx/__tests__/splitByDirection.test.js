import { splitByDirection } from '../splitByDirection';

function listRtlParts(text, isParagraphRtl) {
  return splitByDirection(text, isParagraphRtl).flatMap((part) => (part.isRtl ? part.text : []));
}

describe('splitByDirection', () => {
  it('keeps a number inside its right-to-left phrase', () => {
    expect(listRtlParts('See تسرب 3 مضخة here.', false)).toEqual(['تسرب 3 مضخة']);
  });

  it('keeps a number inside its left-to-right phrase', () => {
    expect(listRtlParts('تسرب pump P-101.', true)).toEqual(['تسرب ', '.']);
  });
});
