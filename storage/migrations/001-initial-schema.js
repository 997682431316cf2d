// Columns are camelCase, so that a row needs no renaming. Timestamps are ISO 8601 UTC strings.
// localDate is the calendar date where the row was captured.

const LOCATION_COLUMNS = `
  lat REAL,
  lon REAL,
  accuracyM REAL,
  altitudeM REAL,
  altitudeDatum TEXT,
  gpsSource TEXT NOT NULL CHECK (gpsSource IN ('device', 'inherited', 'none')),
  isLocationOff INTEGER NOT NULL DEFAULT 0`;

const GROUP_COLUMNS = `
  groupId TEXT REFERENCES groups (id),
  subgroupId TEXT REFERENCES subgroups (id)`;

export const initialSchema = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  deviceId TEXT NOT NULL,
  autoAttachGps INTEGER NOT NULL DEFAULT 1,
  inheritRadiusM INTEGER NOT NULL DEFAULT 500
);

CREATE TABLE groups (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL
);

CREATE TABLE subgroups (
  id TEXT PRIMARY KEY NOT NULL,
  groupId TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL,
  UNIQUE (groupId, nameKey)
);

CREATE TABLE cards (
  id TEXT PRIMARY KEY NOT NULL,
  ${GROUP_COLUMNS},
  ${LOCATION_COLUMNS},
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  localDate TEXT NOT NULL AS (date(createdAt, utcOffsetMinutes || ' minutes')) STORED,
  deviceId TEXT NOT NULL,
  originDeviceId TEXT NOT NULL,
  nextShortId INTEGER NOT NULL,
  text TEXT NOT NULL
);
CREATE INDEX cards_by_time ON cards (localDate, createdAt, id);
CREATE INDEX cards_by_origin ON cards (originDeviceId, createdAt);
CREATE INDEX cards_by_group ON cards (groupId);
CREATE INDEX cards_by_subgroup ON cards (subgroupId);
CREATE INDEX cards_with_device_fix ON cards (subgroupId, createdAt) WHERE gpsSource = 'device';

CREATE TABLE card_tags (
  cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
  tagKey TEXT NOT NULL,
  tag TEXT NOT NULL,
  tagIndex INTEGER NOT NULL,
  PRIMARY KEY (cardId, tagKey)
) WITHOUT ROWID;
CREATE INDEX card_tags_by_key ON card_tags (tagKey, tag);

CREATE TABLE draft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  cardId TEXT NOT NULL UNIQUE,
  isNew INTEGER NOT NULL,
  isEdited INTEGER NOT NULL DEFAULT 0,
  isLocationEdited INTEGER NOT NULL DEFAULT 0,
  ${GROUP_COLUMNS},
  ${LOCATION_COLUMNS},
  previousLat REAL,
  previousLon REAL,
  createdAt TEXT NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  cameraLaunchedAt TEXT,
  nextShortId INTEGER NOT NULL,
  removedPhotoIds TEXT NOT NULL DEFAULT '[]',
  tags TEXT NOT NULL,
  tagInput TEXT NOT NULL DEFAULT '',
  text TEXT NOT NULL
);

CREATE TABLE activities (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('stopwatch', 'countdown')),
  durationSec INTEGER,
  state TEXT NOT NULL CHECK (state IN ('idle', 'running', 'paused', 'stopped', 'expired')),
  accumulatedSec INTEGER NOT NULL,
  lastStartedAt TEXT,
  ${GROUP_COLUMNS},
  createdAt TEXT NOT NULL,
  nextShortId INTEGER NOT NULL
);
CREATE INDEX activities_by_state ON activities (state, createdAt);

CREATE TABLE activity_events (
  id TEXT PRIMARY KEY NOT NULL,
  activityId TEXT NOT NULL REFERENCES activities (id) ON DELETE CASCADE,
  eventIndex INTEGER NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('start', 'pause', 'resume', 'stop', 'expire')),
  at TEXT NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  localDate TEXT NOT NULL AS (date(at, utcOffsetMinutes || ' minutes')) STORED,
  lat REAL,
  lon REAL,
  cameraLaunchedAt TEXT,
  note TEXT,
  UNIQUE (activityId, eventIndex)
);
CREATE INDEX activity_events_by_time ON activity_events (localDate, at, id);
CREATE INDEX activity_events_with_open_camera ON activity_events (cameraLaunchedAt)
  WHERE cameraLaunchedAt IS NOT NULL;

CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  cardId TEXT REFERENCES cards (id) ON DELETE CASCADE,
  eventId TEXT REFERENCES activity_events (id) ON DELETE CASCADE,
  draftCardId TEXT REFERENCES draft (cardId) ON DELETE CASCADE,
  shortId INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'ready')),
  hasSourceFile INTEGER NOT NULL,
  isCameraCapture INTEGER NOT NULL,
  width INTEGER,
  height INTEGER,
  takenAt TEXT NOT NULL,
  lat REAL,
  lon REAL,
  CHECK ((cardId IS NOT NULL) + (eventId IS NOT NULL) + (draftCardId IS NOT NULL) = 1),
  UNIQUE (cardId, shortId)
);
CREATE INDEX photos_by_event ON photos (eventId);
CREATE INDEX photos_by_draft ON photos (draftCardId);
CREATE INDEX photos_with_source_file ON photos (hasSourceFile) WHERE hasSourceFile = 1;

CREATE TABLE reports (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  includeTimestamps INTEGER NOT NULL DEFAULT 1,
  includeSummary INTEGER NOT NULL DEFAULT 1,
  aiOverview INTEGER NOT NULL DEFAULT 0,
  kmz INTEGER NOT NULL DEFAULT 0,
  gisBundle INTEGER NOT NULL DEFAULT 0,
  preparedBy TEXT NOT NULL DEFAULT '',
  preparedFor TEXT NOT NULL DEFAULT '',
  paperSize TEXT NOT NULL DEFAULT 'a4',
  photosPerRow INTEGER NOT NULL DEFAULT 2,
  photoSize TEXT NOT NULL DEFAULT 'standard'
);

-- sortKey may have gaps. An item's sortOrder is its rank, so a deletion closes the gap.
CREATE TABLE report_items (
  reportId TEXT NOT NULL REFERENCES reports (id) ON DELETE CASCADE,
  cardId TEXT REFERENCES cards (id) ON DELETE CASCADE,
  activityId TEXT REFERENCES activities (id) ON DELETE CASCADE,
  sortKey INTEGER NOT NULL,
  CHECK ((cardId IS NULL) <> (activityId IS NULL)),
  UNIQUE (cardId, reportId),
  UNIQUE (activityId, reportId)
);
CREATE INDEX report_items_by_order ON report_items (reportId, sortKey);

CREATE TABLE summaries (
  reportId TEXT PRIMARY KEY NOT NULL REFERENCES reports (id) ON DELETE CASCADE,
  style TEXT NOT NULL CHECK (style IN ('narrative', 'bullets')),
  generatedAt TEXT NOT NULL,
  text TEXT NOT NULL
);

CREATE TABLE imported_items (
  sourceId TEXT NOT NULL,
  contentHash TEXT NOT NULL,
  cardId TEXT UNIQUE REFERENCES cards (id) ON DELETE CASCADE,
  activityId TEXT UNIQUE REFERENCES activities (id) ON DELETE CASCADE,
  PRIMARY KEY (sourceId, contentHash)
);

-- One row for each card text, activity title and event note, folded by foldSearchText.
CREATE TABLE search_documents (
  id INTEGER PRIMARY KEY,
  cardId TEXT UNIQUE REFERENCES cards (id) ON DELETE CASCADE,
  activityId TEXT UNIQUE REFERENCES activities (id) ON DELETE CASCADE,
  eventId TEXT UNIQUE REFERENCES activity_events (id) ON DELETE CASCADE,
  foldedText TEXT NOT NULL
);
CREATE VIRTUAL TABLE search_index USING fts5 (
  foldedText, content = search_documents, content_rowid = id, tokenize = 'trigram case_sensitive 1'
);
CREATE TRIGGER search_document_inserted AFTER INSERT ON search_documents BEGIN
  INSERT INTO search_index (rowid, foldedText) VALUES (new.id, new.foldedText);
END;
CREATE TRIGGER search_document_updated AFTER UPDATE ON search_documents BEGIN
  INSERT INTO search_index (search_index, rowid, foldedText) VALUES ('delete', old.id, old.foldedText);
  INSERT INTO search_index (rowid, foldedText) VALUES (new.id, new.foldedText);
END;
CREATE TRIGGER search_document_deleted AFTER DELETE ON search_documents BEGIN
  INSERT INTO search_index (search_index, rowid, foldedText) VALUES ('delete', old.id, old.foldedText);
END;
`;
