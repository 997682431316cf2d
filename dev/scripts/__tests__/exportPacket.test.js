import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { readPacket } from '../../../exporters/packet/readPacket';
import { buildActivity, buildCard } from '../../testing/builders';
import { buildPacketJson, createPacketFiles, zipFiles } from '../../testing/packets';
import { createTransparentPng } from '../../testing/readPixels';

jest.setTimeout(180_000);

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'export-packet-'));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

async function writePacket(name, entities) {
  const files = await createPacketFiles(buildPacketJson(entities));
  fs.writeFileSync(path.join(directory, name), await zipFiles(files));
}

function runScript(commandLine) {
  const args = `-r @babel/register dev/scripts/exportPacket.js --output-directory output ${commandLine}`;
  return spawnSync(process.execPath, args.split(' '), {
    cwd: PROJECT_ROOT,
    env: { ...process.env, INIT_CWD: directory },
    encoding: 'utf8',
  });
}

function readOutputFile(commandLine) {
  const { stdout, stderr } = runScript(commandLine);
  expect(stderr).toBe('');
  return fs.readFileSync(stdout.trim());
}

describe('export:packet', () => {
  it('puts the cards in packet order, then the activities', async () => {
    const [firstCard, secondCard, activity] = [buildCard(), buildCard(), buildActivity()];
    await writePacket('1.ctxpkt', [firstCard, activity]);
    await writePacket('2.ctxpkt', [secondCard, firstCard]);

    const { reports } = JSON.parse(readOutputFile('1.ctxpkt 2.ctxpkt --format json'));

    const expected = [firstCard.id, secondCard.id, activity.id];
    expect(reports[0].items.map((item) => item.itemId)).toEqual(expected);
  });

  it('applies the report options', async () => {
    await writePacket('1.ctxpkt', [buildCard()]);
    const options =
      '--title Roof --group-label Client --omit-timestamps --ai-overview --layout photo-log';

    expect(JSON.parse(readOutputFile(`1.ctxpkt --format json ${options}`))).toMatchObject({
      labels: { group: 'Client' },
      reports: [{ title: 'Roof', includeTimestamps: false, aiOverview: true, layout: 'photo-log' }],
    });
  });

  it('prints the logo and the company', async () => {
    await writePacket('1.ctxpkt', [buildCard()]);
    fs.writeFileSync(path.join(directory, 'logo.png'), await createTransparentPng());

    const entries = unzipSync(
      readOutputFile('1.ctxpkt --format docx --logo logo.png --company Lakeside'),
    );

    expect(Object.keys(entries)).toContain('word/media/Logo.jpg');
    expect(strFromU8(entries['word/footer1.xml'])).toContain('Lakeside');
  });

  it('reads a file of Export all data, with its labels', () => {
    const sourcePath = path.join(PROJECT_ROOT, 'dev/testing/releases/1.0.0/all-data.zip');
    fs.copyFileSync(sourcePath, path.join(directory, 'data.zip'));

    const { cards, labels } = JSON.parse(readOutputFile('data.zip --format json'));

    expect([cards.length, labels.group]).toEqual([3, 'Client']);
  });

  it('writes a packet with --format packet', async () => {
    const card = buildCard();
    await writePacket('1.ctxpkt', [card]);

    const { items } = await readPacket(readOutputFile('1.ctxpkt --format packet'));

    expect(items).toMatchObject([{ itemId: card.id }]);
  });

  it('prints only the message of a validation error, and exits 1', () => {
    fs.writeFileSync(path.join(directory, '1.ctxpkt'), 'text');

    expect(runScript('1.ctxpkt --format json')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'This file is not a Field Notes packet.\n',
    });
  });
});
