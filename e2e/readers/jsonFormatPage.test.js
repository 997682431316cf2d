import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeCard } from '../../dev/testing/storeEntities';
import { exportSchema } from '../../models/packets/dataSchema';
import { exportAllData } from '../../services/settings/exportAllData';

function readCodeBlocks(language) {
  const page = fs.readFileSync(path.join(__dirname, '../../docs/json-format.md'), 'utf8');
  return Array.from(page.matchAll(/```(\w+)\n(.*?)```/gs))
    .filter((match) => match[1] === language)
    .map((match) => match[2]);
}

describe('the JSON example of docs/json-format.md', () => {
  it('matches the schema', () => {
    const example = JSON.parse(readCodeBlocks('json')[0]);

    expect(exportSchema.parse(example)).toEqual(example);
  });
});

describe('the SQLite example of docs/json-format.md', () => {
  const [loadScript, leakQuery] = readCodeBlocks('sql');
  let directory;

  beforeEach(async () => {
    const runtime = await createTestRuntime();
    const { fileSystem } = runtime;
    for (const tags of [['pump', 'leak'], ['leak'], ['pump']]) {
      await storeCard(runtime, { groupName: 'Northside', subgroupName: "O'Brien's 泵房", tags });
    }
    const { files } = await exportAllData(runtime);
    await fileSystem.moveFile(files[0].uri, `${fileSystem.cacheDirectory}data.json`);
    directory = fileURLToPath(fileSystem.cacheDirectory);
  });

  function runSql(input) {
    return execFileSync('sqlite3', ['-bail', 'team.db'], {
      cwd: directory,
      input,
      encoding: 'utf8',
    });
  }

  it('counts the leaks of an export', () => {
    runSql(loadScript);

    expect(runSql(leakQuery)).toBe("O'Brien's 泵房|2\n");
  });

  it('adds nothing when the export is loaded again', () => {
    runSql(loadScript);
    runSql(loadScript);

    expect(runSql('SELECT count(*) FROM cards; SELECT count(*) FROM tags;')).toBe('3\n4\n');
  });
});
