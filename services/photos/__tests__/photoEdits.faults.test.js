import { buildPhoto } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { assertRecoveryFromEachFault } from '../../../dev/testing/faults/assertRecoveryFromEachFault';
import { storeCard } from '../../../dev/testing/storeEntities';
import { updateDraft } from '../../../storage/draft';
import { openDraft } from '../../cards/drafts';
import { saveCard } from '../../cards/saveCard';

const ARROW = { type: 'arrow', x1: 0.1, y1: 0.1, x2: 0.7, y2: 0.4 };

describe.each(['reject', 'kill'])('with mode=%s at each write', (mode) => {
  it('saves a caption, markup and the renditions that show it atomically', async () => {
    const source = await createTestRuntime();
    const photo = buildPhoto();
    const card = await storeCard(source, { photos: [photo] });
    await openDraft(source, card.id);
    const photoEdits = { [photo.id]: { caption: 'Crack', markup: [ARROW] } };
    await updateDraft(source.database, card.id, { photoEdits, isEdited: true });

    await assertRecoveryFromEachFault(source, mode, (runtime) => saveCard(runtime));
  });
});
