import { EMPTY_ACTIVITY_FORM, parseActivityForm, parseDuration } from '../activityForm';

const buildDuration = (overrides) => ({ ...EMPTY_ACTIVITY_FORM.duration, ...overrides });

describe('parseDuration', () => {
  it.each([
    [{ seconds: '1' }, 1],
    [{ minutes: ' 5 ' }, 300],
    [{ minutes: '５' }, 300],
    [{ minutes: '90' }, 5400],
    [{ hours: '1', minutes: '05', seconds: '30' }, 3930],
    [{ hours: '999' }, 3_596_400],
  ])('parses %j as %i seconds', (duration, expected) => {
    expect(parseDuration(buildDuration(duration))).toBe(expected);
  });

  it.each([{}, { minutes: '  ' }, { minutes: '0' }, { hours: '999', seconds: '1' }])(
    'rejects the total of %j with the allowed range',
    (duration) => {
      expect(() => parseDuration(buildDuration(duration))).toThrow('from 1 second to 999 hours');
    },
  );

  it.each(['ten', '5 min', '1 0', '-5', '1.5', '1,5', '1e2', '0x10', '1:30'])(
    'rejects minutes=%j beside valid hours',
    (minutes) => {
      expect(() => parseDuration(buildDuration({ hours: '1', minutes }))).toThrow(
        'from 1 second to 999 hours, in whole numbers',
      );
    },
  );
});

describe('parseActivityForm', () => {
  it('reports every invalid field', () => {
    const { errors } = parseActivityForm({ ...EMPTY_ACTIVITY_FORM, kind: 'countdown' });

    expect(Object.keys(errors)).toEqual(['title', 'duration']);
  });

  it('ignores the typed duration of a stopwatch', () => {
    const form = {
      ...EMPTY_ACTIVITY_FORM,
      title: 'Pump test',
      duration: buildDuration({ minutes: 'ten' }),
    };

    expect(parseActivityForm(form).fields.durationSec).toBeNull();
  });
});
