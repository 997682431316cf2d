import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { assertRecoveryFromEachFault } from '../../../dev/testing/faults/assertRecoveryFromEachFault';
import { storeSiteVisit } from '../../../dev/testing/faults/storeSiteVisit';
import { transferEntities } from '../../../dev/testing/packets';
import { returnEditedCard } from '../../../dev/testing/versions';
import { listSuccessorChoices } from '../../../models/packets/versions';
import { recordEvent } from '../../activities/activityTransitions';
import { saveSummary } from '../../reports/saveSummary';
import { deleteCachedExports } from '../../runExportJob';
import { keepVersions } from '../keepVersions';
import { loadVersionSets } from '../loadVersionSets';

jest.setTimeout(180_000);

/** Returns a runtime whose report holds a card and a countdown that have both come back changed. */
async function createRuntimeWithReturnedWork() {
  const [author, colleague] = [await createTestRuntime(), await createTestRuntime()];
  const { cards, activity, report } = await storeSiteVisit(author);
  await saveSummary(author, report.id, 'The seal leaks (C1-P1) during the test (C3-P1).');
  await returnEditedCard(author, colleague, cards[0], { text: 'Width 9 mm' });
  await transferEntities(author, colleague, [activity]);
  await recordEvent(colleague, activity.id, 'stop');
  await transferEntities(colleague, author, [activity]);
  await deleteCachedExports(author);
  return author;
}

describe.each(['reject', 'kill'])('with mode=%s at each write', (mode) => {
  it('keeps a version of a card and of a countdown atomically', async () => {
    const source = await createRuntimeWithReturnedWork();
    const choices = listSuccessorChoices(await loadVersionSets(source));
    expect(choices).toHaveLength(2);

    await assertRecoveryFromEachFault(source, mode, (runtime) => keepVersions(runtime, choices));
  });
});
