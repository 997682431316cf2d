import { UserError } from '../../utils/UserError';
import { parseTitle } from '../names';

const MAX_DURATION_HOURS = 999;
const DURATION_RANGE_MESSAGE = `Enter a duration from 1 second to ${MAX_DURATION_HOURS} hours, in whole numbers`;

export const EMPTY_ACTIVITY_FORM = {
  title: '',
  kind: 'stopwatch',
  duration: { hours: '', minutes: '', seconds: '' },
  groupId: null,
  subgroupId: null,
};

/** Returns the total seconds of the three typed fields, or throws a UserError. A blank field is 0. */
export function parseDuration({ hours, minutes, seconds }) {
  const totalSeconds =
    parseUnitCount(hours) * 3600 + parseUnitCount(minutes) * 60 + parseUnitCount(seconds);
  const isInRange = totalSeconds >= 1 && totalSeconds <= MAX_DURATION_HOURS * 3600;
  if (!isInRange) {
    throw new UserError(DURATION_RANGE_MESSAGE);
  }
  return totalSeconds;
}

/** Returns `{ fields }` of a new activity, or `{ errors }` with a message for each invalid field. */
export function parseActivityForm(form) {
  const errors = {};
  function parseField(name, parseValue) {
    try {
      return parseValue(form[name]);
    } catch (error) {
      errors[name] = error.message;
      return null;
    }
  }

  const { kind, groupId, subgroupId } = form;
  const title = parseField('title', parseTitle);
  const durationSec = kind === 'countdown' ? parseField('duration', parseDuration) : null;
  return Object.keys(errors).length > 0
    ? { errors }
    : { fields: { title, kind, durationSec, groupId, subgroupId } };
}

export function hasTypedInput({ title, duration }) {
  return [title, ...Object.values(duration)].some((input) => input.trim() !== '');
}

function parseUnitCount(input) {
  // NFKC converts the full-width digits of CJK keyboards.
  const digits = input.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
}
