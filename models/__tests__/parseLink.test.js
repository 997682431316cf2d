import { parseLink } from '../parseLink';

describe.each(['fieldnotescapture', 'app'])('parseLink with the scheme %s', (scheme) => {
  it.each([
    ['capture?mode=camera', { type: 'capture', mode: 'camera' }],
    ['capture?mode=compose', { type: 'capture', mode: 'compose' }],
    ['activities/new', { type: 'newActivity' }],
  ])('classifies %s', (path, expectedLink) => {
    expect(parseLink(`${scheme}://${path}`)).toEqual(expectedLink);
  });
});

it('classifies a URL of another scheme as unknown', () => {
  expect(parseLink('otherapp://capture')).toEqual({ type: 'unknown' });
});
