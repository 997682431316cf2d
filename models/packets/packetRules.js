// The rules of the JSON format that span several fields. A node is `{ value, path }`.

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

/**
 * Returns the `{ path, message }` of each rule violation in the node `card`, whose value has passed
 * its schema. It adds the node's ids to `usedIds`, the Set of the ids of earlier items.
 */
export function findCardIssues(card, usedIds) {
  return [
    ...findViolations([card], CARD_RULES),
    ...findDuplicates(listFields([card], 'id'), usedIds),
    // Release 1.0.0 allowed tags that differ only in quotes or dashes, so getNameKey is too strict.
    ...findDuplicates(listChildren([card], 'tags'), new Set(), (tag) => tag.toLowerCase()),
    ...findPhotoIssues(listChildren([card], 'photos'), usedIds),
  ];
}

/** Like findCardIssues, for the node `activity`. */
export function findActivityIssues(activity, usedIds) {
  const events = listChildren([activity], 'events');
  return [
    ...findViolations([activity], ACTIVITY_RULES),
    ...findViolations(events, COORDINATE_RULES),
    ...findDuplicates(listFields([activity, ...events], 'id'), usedIds),
    ...findPhotoIssues(listChildren(events, 'photos'), usedIds),
  ];
}

/** Like findCardIssues, for the node `report`. */
export function findReportIssues(report, usedIds) {
  return findDuplicates(listFields([report], 'id'), usedIds);
}

function findPhotoIssues(itemPhotos, usedIds) {
  return [
    ...findViolations(itemPhotos, COORDINATE_RULES),
    ...findDuplicates(listFields(itemPhotos, 'id'), usedIds),
    ...findDuplicates(listFields(itemPhotos, 'shortId'), new Set()),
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

function findDuplicates(nodes, usedKeys, getKey = (value) => value) {
  const issues = [];
  for (const { value, path } of nodes) {
    const key = getKey(value);
    if (usedKeys.has(key)) {
      issues.push({ path, message: 'Used more than once' });
    }
    usedKeys.add(key);
  }
  return issues;
}
