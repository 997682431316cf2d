import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { fireEvent, screen } from '@testing-library/react-native';
import { openActivity } from '../../../dev/testing/activitySteps';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { storeActivity, storeCard, storeRunningActivity } from '../../../dev/testing/storeEntities';
import { storeLargeCard } from '../../../dev/testing/storeLargeCard';
import { getPhotoDirectoryUri, getPhotoUri } from '../../../models/photos/photo';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

/** Selects every card with the text of `card` in the Timeline, and opens Share packet. */
async function openFromTimeline(card) {
  await renderApp(runtime);
  const [firstRow, ...otherRows] = await screen.findAllByText(card.text);
  fireEvent(firstRow, 'longPress');
  otherRows.forEach((row) => fireEvent.press(row));
  await pressControl('Share packet');
}

async function openFromActivity(activity) {
  await renderApp(runtime);
  await openActivity(activity.title);
  await pressControl('Share packet');
}

/** Presses Share, and returns the item ids in the file that reached the share sheet. */
async function sharePacket() {
  await pressControl('Share');
  await screen.findByText('Ready to share');
  const [file] = runtime.sharing.getSharedFiles();
  const entries = await readZipEntries(runtime.fileSystem, file.uri);
  const { cards, activities } = JSON.parse(entries['packet.json']);
  return [...cards, ...activities].map((entity) => entity.id);
}

describe('a packet of cards', () => {
  it('shows its size before it is written', async () => {
    await openFromTimeline(await storeLargeCard(runtime, 10_000_000));

    expect(await screen.findByText('10.0 MB')).toBeVisible();
  });

  it('shows its content before it is written', async () => {
    await openFromTimeline(await storeCard(runtime, { photos: buildPhotos(2) }));

    expect(await screen.findByText('1 card · 2 photos')).toBeVisible();
  });

  it('includes the activities of the same group and day by default, and no others', async () => {
    const card = await storeCard(runtime, { groupName: 'Northside' });
    const stoppedActivity = await storeActivity(runtime, { groupName: 'Northside' });
    await storeRunningActivity(runtime, { groupName: 'Southside' });
    await openFromTimeline(card);

    expect(await sharePacket()).toEqual([card.id, stoppedActivity.id]);
  });

  it('includes every activity after Select all', async () => {
    const card = await storeCard(runtime);
    const activity = await storeActivity(runtime, { groupName: 'Southside' });
    await openFromTimeline(card);

    await pressControl('Select all');

    expect(await sharePacket()).toEqual([card.id, activity.id]);
  });

  it('includes the activities that the user chose instead', async () => {
    const card = await storeCard(runtime);
    await storeActivity(runtime, { title: 'Pressure hold' });
    const stoppedActivity = await storeActivity(runtime, {
      title: 'Load test',
      groupName: 'Southside',
    });
    await openFromTimeline(card);

    await pressControl('Pressure hold', 'checkbox');
    await pressControl('Load test', 'checkbox');

    expect(await sharePacket()).toEqual([card.id, stoppedActivity.id]);
  });

  it('announces several volumes, and then lists each to share', async () => {
    await storeLargeCard(runtime, 45_000_000);
    await openFromTimeline(await storeLargeCard(runtime, 40_000_000));
    await screen.findByText(/split into 2 files/);

    await pressControl('Share');
    // jszip writes one chunk per poll, so the default interval would exhaust the fake timeout.
    await screen.findByText('Ready to share', {}, { interval: 1 });
    await pressControl(/^Share .*part 1 of 2/);
    await pressControl(/^Share .*part 2 of 2/);

    expect(runtime.sharing.getSharedFiles()).toHaveLength(2);
  });

  it('warns of a photo whose file is missing', async () => {
    const card = await storeCard(runtime, { photos: buildPhotos(2) });
    const { fileSystem } = runtime;
    await fileSystem.deleteEntry(getPhotoDirectoryUri(fileSystem, card.photos[1].id));

    await openFromTimeline(card);

    expect(await screen.findByText(/^1 photo could not be read/)).toBeVisible();
  });

  it('names the card of a photo whose file is truncated', async () => {
    const card = await storeCard(runtime, { text: 'Gate is rusted', photos: buildPhotos(2) });
    fs.truncateSync(
      fileURLToPath(getPhotoUri(runtime.fileSystem, card.photos[1].id, 'full')),
      1000,
    );

    await openFromTimeline(card);

    expect(await screen.findByText(/lacks P2 of “Gate is rusted”/)).toBeVisible();
  });

  it('also names a missing photo beside the finished file', async () => {
    const card = await storeCard(runtime, { text: 'Gate is rusted', photos: buildPhotos(1) });
    await runtime.fileSystem.deleteEntry(
      getPhotoUri(runtime.fileSystem, card.photos[0].id, 'full'),
    );
    await openFromTimeline(card);

    await pressControl('Share');
    await screen.findByText('Ready to share');

    expect(screen.getByText(/lacks P1 of “Gate is rusted”/)).toBeVisible();
  });

  it('warns of a file that may be too large to e-mail', async () => {
    await openFromTimeline(await storeLargeCard(runtime, 20_000_000));

    expect(await screen.findByText('This file may be too large to e-mail.')).toBeVisible();
  });

  it('is rejected on a full disk', async () => {
    await openFromTimeline(await storeCard(runtime));
    runtime.fileSystem.setAvailableBytes(0);

    await pressControl('Share');

    expect(await screen.findByText('Not enough space')).toBeVisible();
  });
});

describe('a packet of one activity', () => {
  it('includes no other running activity by default', async () => {
    const activity = await storeActivity(runtime);
    await storeRunningActivity(runtime, { title: 'Pressure hold' });
    await openFromActivity(activity);

    expect(await sharePacket()).toEqual([activity.id]);
  });

  it('cannot be shared after the activity is unchecked', async () => {
    const activity = await storeActivity(runtime);
    await openFromActivity(activity);

    await pressControl(activity.title, 'checkbox');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});
