import {
  buildActivity,
  buildCard,
  buildEvent,
  buildPhoto,
  DEVICE_LOCATION,
} from '../../../dev/testing/builders';
import { listDifferences } from '../versionDifferences';

const LABELS = { group: 'Client', subgroup: 'Site' };
const photo = buildPhoto({ entry: { byteCount: 100 } });
const arrow = { type: 'arrow', x1: 0, y1: 0, x2: 1, y2: 1 };

function compareCards(...overrides) {
  return listDifferences(
    overrides.map((fields) => ({ card: buildCard(fields) })),
    LABELS,
  );
}

describe('listDifferences', () => {
  it.each([
    ['Text', { text: 'Width 9 mm' }, ['Width 2 mm', 'Width 9 mm']],
    ['Tags', { tags: ['crack', 'urgent'] }, ['None', 'crack, urgent']],
    ['Client', { groupName: 'Northside' }, ['None', 'Northside']],
    ['Position', DEVICE_LOCATION, ['None', '43.073500, -89.383800 · ±5 m · altitude 271 m']],
    ['Photos', { photos: [photo, { ...photo, shortId: 2 }] }, ['P1', 'P1, P2']],
    ['Caption of P1', { photos: [{ ...photo, caption: 'Crack' }] }, ['None', 'Crack']],
    ['Markup of P1', { photos: [{ ...photo, markup: [arrow] }] }, ['None', '1 shape']],
  ])('returns only %s if only that differs', (label, changes, values) => {
    const fields = { text: 'Width 2 mm', photos: [photo] };

    expect(compareCards(fields, { ...fields, ...changes })).toEqual([{ label, values }]);
  });

  it('ignores the letter case of a group name', () => {
    expect(compareCards({ groupName: 'Northside' }, { groupName: 'NORTHSIDE' })).toEqual([]);
  });

  it('returns the part of a long text that differs, with whole characters around it', () => {
    const padText = (text, count) => `${'🔧'.repeat(count)}${text}${'🔧'.repeat(count)}`;

    const [{ values }] = compareCards({ text: padText('2', 500) }, { text: padText('9', 500) });

    expect(values).toEqual([`…${padText('2', 15)}…`, `…${padText('9', 15)}…`]);
  });

  it('shortens a long text at word boundaries', () => {
    const buildText = (period) =>
      `The lower hinge has corroded through. Replace within ${period} and repaint the frame with a zinc-rich primer.`;

    const [{ values }] = compareCards(
      { text: buildText('a month') },
      { text: buildText('2 weeks') },
    );

    expect(values[1]).toBe('…Replace within 2 weeks and repaint the…');
  });

  it('describes a timer that was stopped with a note', () => {
    const stopEvent = buildEvent({ type: 'stop', at: '2027-03-01T16:47:00.000Z', note: 'Held' });
    const versions = [
      { activity: buildActivity({ state: 'running', events: [buildEvent()] }) },
      { activity: buildActivity({ events: [buildEvent(), stopEvent] }) },
    ];

    expect(listDifferences(versions, LABELS)).toEqual([
      { label: 'Timer', values: ['Running', 'Stopped after 42 min'] },
      { label: 'Events', values: ['Started 10:05', 'Started 10:05, Stopped 10:47'] },
      { label: 'Note (Stopped 10:47)', values: ['None', 'Held'] },
    ]);
  });
});
