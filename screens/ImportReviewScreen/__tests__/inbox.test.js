import { act, screen } from '@testing-library/react-native';
import { buildCard } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { writeInboxFile, zipEntities } from '../../../dev/testing/packets';
import { flushUpdates, pressBack, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { listCardTexts } from '../../../dev/testing/versions';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function writePacket(text) {
  return writeInboxFile(runtime, await zipEntities([buildCard({ text })]), `${text}.ctxpkt`);
}

async function expectOneReviewOfEachPacket() {
  expect(await screen.findByRole('checkbox', { name: 'Roof' })).toBeVisible();
  await pressBack();
  expect(await screen.findByRole('checkbox', { name: 'Gate' })).toBeVisible();
  await pressBack();
  expect(await screen.findByRole('button', { name: 'New card' })).toBeVisible();
}

describe('two packets in the iOS Inbox', () => {
  it('both open in the running app', async () => {
    await renderApp(runtime);
    await flushUpdates();
    const uris = [await writePacket('Gate'), await writePacket('Roof')];

    await act(async () => uris.forEach((uri) => runtime.linking.emitUrl(uri)));
    await flushUpdates();

    await expectOneReviewOfEachPacket();
  });

  it('are imported one after the other', async () => {
    await writePacket('Gate');
    runtime.linking.emitUrl(await writePacket('Roof'));
    await renderApp(runtime);
    await screen.findByRole('checkbox', { name: 'Roof' });

    await pressControl('Import all');
    await pressControl('Open the next packet');
    await pressControl('Import all');
    await pressControl('Open Timeline');

    expect(await listCardTexts(runtime)).toEqual(['Gate', 'Roof']);
  });

  it('both open at a launch that reports only the last', async () => {
    await writePacket('Gate');
    runtime.linking.emitUrl(await writePacket('Roof'));

    await renderApp(runtime);
    await flushUpdates();

    await expectOneReviewOfEachPacket();
  });
});

describe('a packet that opens above the result of another', () => {
  it('leads to the Timeline', async () => {
    runtime.linking.emitUrl(await writePacket('Gate'));
    await renderApp(runtime);
    await pressControl('Import all');
    await screen.findByText('Imported 1 card');
    await act(async () => runtime.linking.emitUrl(await writePacket('Roof')));

    await pressControl('Import all');

    expect(await screen.findByRole('button', { name: 'Open Timeline' })).toBeVisible();
  });
});
