// Imports packets and backups into an empty database and exports them as one report.
// See docs/packets.md.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { LAYOUTS } from '../../exporters/layout/registry';
import { EXPORTERS } from '../../exporters/registry';
import { normalizeSpaces, parseTitle } from '../../models/names';
import { openRuntime } from '../../services/openRuntime';
import { exportPacket } from '../../services/packets/exportPacket';
import { importPacket } from '../../services/packets/importPacket';
import { openPacket } from '../../services/packets/openPacket';
import { exportReport } from '../../services/reports/exportReport';
import { storeLogo } from '../../services/reports/logo';
import { appendReportItems } from '../../storage/reportItems';
import { insertReport } from '../../storage/reports';
import { setLabel, updateSettings } from '../../storage/settings';
import { UserError } from '../../utils/UserError';
import { createNodeAdapters } from '../fakes/createNodeAdapters';
import { createNodePdfRenderer, RENDERER_NAMES } from '../fakes/node/createNodePdfRenderer';
import { restorePaths } from './restorePaths';

const CHOICES = {
  format: [...EXPORTERS.map((exporter) => exporter.format), 'packet'],
  layout: LAYOUTS.map((layout) => layout.key),
  renderer: RENDERER_NAMES,
};

const USAGE = `Usage: npm run export:packet -- PACKET... --format ${CHOICES.format.join('|')} --output-directory DIR
       [--title TEXT] [--group-label TEXT] [--omit-timestamps] [--ai-overview]
       [--layout ${CHOICES.layout.join('|')}] [--logo PATH] [--company TEXT]
       [--renderer ${CHOICES.renderer.join('|')}]
A PACKET can also be a backup directory or a file of Export all data.`;

const OPTIONS = {
  format: { type: 'string' },
  'output-directory': { type: 'string' },
  title: { type: 'string', default: 'Field notes' },
  'group-label': { type: 'string' },
  'omit-timestamps': { type: 'boolean', default: false },
  'ai-overview': { type: 'boolean', default: false },
  layout: { type: 'string', default: 'compact' },
  logo: { type: 'string' },
  company: { type: 'string' },
  renderer: { type: 'string', default: 'chromium' },
};

function parseCommandLine() {
  try {
    const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
    if (positionals.length === 0 || !values['output-directory']) {
      throw new Error('PACKET and --output-directory are required');
    }
    for (const [name, choices] of Object.entries(CHOICES)) {
      if (!choices.includes(values[name])) {
        throw new Error(`Invalid --${name}: ${name}=${values[name]}`);
      }
    }
    return { options: values, inputPaths: positionals };
  } catch (error) {
    throw new UserError(`${error.message}\n${USAGE}`, { cause: error });
  }
}

// npm runs a script in the project root, and passes the caller's directory in INIT_CWD.
function resolvePath(...segments) {
  return path.resolve(process.env.INIT_CWD ?? '', ...segments);
}

function resolveInputPath(inputPath) {
  if (!fs.existsSync(resolvePath(inputPath))) {
    throw new UserError(`No such file or directory: path=${inputPath}`);
  }
  return resolvePath(inputPath);
}

async function importPaths(runtime, paths) {
  const { packetPaths, ...restoredIds } = await restorePaths(runtime, paths);
  const results = [restoredIds];
  for (const packetPath of packetPaths) {
    const packet = await openPacket(runtime, pathToFileURL(packetPath).href);
    results.push(await importPacket(runtime, packet));
  }
  return {
    cardIds: results.flatMap((result) => result.cardIds),
    activityIds: results.flatMap((result) => result.activityIds),
  };
}

/** Each given option replaces the setting that a backup restored. */
async function applySettings(runtime, { 'group-label': groupLabel, logo, company }) {
  if (groupLabel !== undefined) {
    await setLabel(runtime.keyValueStore, 'group', groupLabel);
  }
  if (logo !== undefined) {
    await storeLogo(runtime, pathToFileURL(resolveInputPath(logo)).href);
  }
  if (company !== undefined) {
    const [name, ...detailLines] = company.trim().split('\n');
    await updateSettings(runtime.database, {
      companyName: normalizeSpaces(name),
      companyDetails: detailLines.join('\n'),
    });
  }
}

async function exportAsReport(runtime, { cardIds, activityIds }, options) {
  const reportId = randomUUID();
  await insertReport(runtime.database, {
    id: reportId,
    title: parseTitle(options.title),
    createdAt: new Date().toISOString(),
    includeTimestamps: !options['omit-timestamps'],
    aiOverview: options['ai-overview'],
    layout: options.layout,
    includeCardList: true,
  });
  await appendReportItems(runtime.database, reportId, [
    ...cardIds.map((itemId) => ({ itemType: 'card', itemId })),
    ...activityIds.map((itemId) => ({ itemType: 'activity', itemId })),
  ]);
  return exportReport(runtime, { reportId, format: options.format });
}

function copyOutputFiles(files, outputDirectory) {
  fs.mkdirSync(resolvePath(outputDirectory), { recursive: true });
  for (const { uri, name } of files) {
    const outputPath = resolvePath(outputDirectory, name);
    fs.copyFileSync(fileURLToPath(uri), outputPath);
    console.log(outputPath);
  }
}

async function runScript() {
  const { options, inputPaths } = parseCommandLine();
  const adapters = await createNodeAdapters();
  const pdfRenderer = createNodePdfRenderer(adapters.fileSystem, options.renderer);
  try {
    const runtime = await openRuntime({ ...adapters, pdfRenderer });
    const ids = await importPaths(runtime, inputPaths.map(resolveInputPath));
    await applySettings(runtime, options);
    const { files } =
      options.format === 'packet'
        ? await exportPacket(runtime, ids)
        : await exportAsReport(runtime, ids, options);
    copyOutputFiles(files, options['output-directory']);
  } finally {
    await pdfRenderer.dispose();
    await adapters.dispose();
  }
}

runScript().catch((error) => {
  console.error(error instanceof UserError ? error.message : error);
  process.exitCode = 1;
});
