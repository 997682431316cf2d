import { getNameKey } from './names';

// The rules of packet.json that span several fields. A node is `{ value, path }`.

const COORDINATE_RULES = [
  {
    field: 'lon',
    message: 'Required when lat is set',
    isViolated: ({ lat, lon }) => lat !== null && lon === null,
  },
  {
    field: 'lat',
    message: 'Required when lon is set',
    isViolated: ({ lat, lon }) => lat === null && lon !== null,
  },
];

const GROUP_RULE = {
  field: 'group',
  message: 'Required when subgroup is set',
  isViolated: ({ group, subgroup }) => group === null && subgroup !== null,
};

const CARD_RULES = [
  GROUP_RULE,
  ...COORDINATE_RULES,
  {
    field: 'lat',
    message: 'Required unless gpsSource is "none"',
    isViolated: ({ gpsSource, lat }) => gpsSource !== 'none' && lat === null,
  },
  {
    field: 'gpsSource',
    message: 'Cannot be "none" when lat is set',
    isViolated: ({ gpsSource, lat }) => gpsSource === 'none' && lat !== null,
  },
];

const ACTIVITY_RULES = [
  GROUP_RULE,
  {
    field: 'lastStartedAt',
    message: 'Required when state is "running"',
    isViolated: ({ state, lastStartedAt }) => state === 'running' && lastStartedAt === null,
  },
  {
    field: 'durationSec',
    message: 'Must be a number for a countdown, and null for a stopwatch',
    isViolated: ({ kind, durationSec }) => (kind === 'countdown') !== (durationSec !== null),
  },
  {
    field: 'state',
    message: 'Cannot be "expired" for a stopwatch',
    isViolated: ({ kind, state }) => kind === 'stopwatch' && state === 'expired',
  },
];

/** Returns the `{ path, message }` of each rule violation in `data`, the output of packetSchema. */
export function findPacketIssues(data) {
  const root = [{ value: data, path: [] }];
  const cards = listChildren(root, 'cards');
  const activities = listChildren(root, 'activities');
  const events = listChildren(activities, 'events');
  const photos = listChildren([...cards, ...events], 'photos');
  const photosByItem = [
    ...cards.map((card) => listChildren([card], 'photos')),
    ...activities.map((activity) => listChildren(listChildren([activity], 'events'), 'photos')),
  ];
  return [
    ...findViolations(cards, CARD_RULES),
    ...findViolations(activities, ACTIVITY_RULES),
    ...findViolations([...events, ...photos], COORDINATE_RULES),
    ...findDuplicates(listFields([...cards, ...activities, ...events, ...photos], 'id')),
    ...photosByItem.flatMap((itemPhotos) => findDuplicates(listFields(itemPhotos, 'shortId'))),
    ...cards.flatMap((card) => findDuplicates(listChildren([card], 'tags'), getNameKey)),
  ];
}

function listFields(nodes, field) {
  return nodes.map(({ value, path }) => ({ value: value[field], path: [...path, field] }));
}

function listChildren(nodes, arrayField) {
  return listFields(nodes, arrayField).flatMap(({ value, path }) =>
    value.map((child, index) => ({ value: child, path: [...path, index] })),
  );
}

function findViolations(nodes, rules) {
  return nodes.flatMap(({ value, path }) =>
    rules
      .filter((rule) => rule.isViolated(value))
      .map(({ field, message }) => ({ path: [...path, field], message })),
  );
}

function findDuplicates(nodes, getKey = (value) => value) {
  const keys = new Set();
  const issues = [];
  for (const { value, path } of nodes) {
    const key = getKey(value);
    if (keys.has(key)) {
      issues.push({ path, message: 'Used more than once' });
    }
    keys.add(key);
  }
  return issues;
}
