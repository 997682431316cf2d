import { buildEvent, buildPhoto, buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { storeActivity, storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { MAX_TEXT_LENGTH } from '../../../models/cards/card';
import { setLabel } from '../../../storage/settings';
import { generateReportSummary } from '../generateReportSummary';

const LATIN_SENTENCE = 'The seal leaks at the lower flange. ';
const CJK_SENTENCE = '下部フランジのシールから漏水している。';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  jest.spyOn(runtime.summarizer, 'generateSummary');
});

async function summarizeEntities(entities, options) {
  const report = await storeReport(runtime, entities);
  return generateReportSummary(runtime, { reportId: report.id, style: 'narrative', ...options });
}

function storeLongCards(cardCount, sentence = LATIN_SENTENCE, length = 2000) {
  return Promise.all(
    Array.from({ length: cardCount }, (_, index) =>
      storeCard(runtime, { text: `<${index}>`.padEnd(length, sentence) }),
    ),
  );
}

function setModelOutput(getOutput) {
  runtime.summarizer.generateSummary.mockImplementation(async (request) => getOutput(request));
}

function getRequests() {
  return runtime.summarizer.generateSummary.mock.calls.map(([request]) => request);
}

/** Counts by Apple's documented ratios: 3 Latin characters or 1 CJK character per token. */
function countRequestTokens({ instructions, prompt, maxTokens }) {
  const text = instructions + prompt;
  const cjkCount = text.match(/[\u3000-\u9fff]/g)?.length ?? 0;
  return cjkCount + (text.length - cjkCount) / 3 + maxTokens;
}

describe('the prompt', () => {
  it('lists the cards in order with their photo IDs, and no timestamp or card number', async () => {
    const leakCard = await storeCard(runtime, {
      text: 'Leak [P2].',
      tags: ['pump'],
      photos: buildPhotos(2),
    });
    const roofCard = await storeCard(runtime, { text: 'Roof is sound.' });

    await summarizeEntities([roofCard, leakCard]);

    expect(getRequests()[0].prompt).toBe(
      'Card\nRoof is sound.\n\nCard\nTags: pump\nPhotos: C2-P1, C2-P2\nLeak C2-P2.',
    );
  });

  it('lists an activity as its merged line, notes and photo IDs, and no timestamp', async () => {
    const events = ['start', 'pause', 'resume', 'pause'].map((type) => buildEvent({ type }));
    events.push(buildEvent({ type: 'stop', note: 'Held [P1]', photos: buildPhotos(1) }));

    await summarizeEntities([await storeActivity(runtime, { events })]);

    expect(getRequests()[0].prompt).toBe(
      'Activity\nPump test ran 42 min with 2 pauses\nNote (Stopped): Held C1-P1\nPhotos: C1-P1',
    );
  });

  it('gives the caption of each photo that has one', async () => {
    const photos = [buildPhoto(), buildPhoto({ shortId: 2, caption: 'Lower flange' })];

    await summarizeEntities([await storeCard(runtime, { text: '', photos })]);

    expect(getRequests()[0].prompt).toBe(
      'Card\nPhotos: C1-P1, C1-P2\nCaption of C1-P2: Lower flange',
    );
  });

  it("uses the user's labels", async () => {
    await setLabel(runtime.keyValueStore, 'group', 'Client');
    await setLabel(runtime.keyValueStore, 'subgroup', 'Site');

    await summarizeEntities([
      await storeCard(runtime, { groupName: 'Acme', subgroupName: 'Yard' }),
    ]);

    expect(getRequests()[0].prompt).toContain('Client: Acme\nSite: Yard');
  });
});

describe('the output', () => {
  it('omits an ID that was not in the input', async () => {
    setModelOutput(() => 'Leak (c1\u2011p1, C7-P1). Rust [C1–P2].');

    const summary = await summarizeEntities([await storeCard(runtime, { photos: buildPhotos(1) })]);

    expect(summary).toBe('Leak (C1-P1). Rust.');
  });

  it('keeps a name from the card text that resembles an ID', async () => {
    setModelOutput(() => 'Breaker C7-P4 trips.');
    const card = await storeCard(runtime, { text: 'C7-P4 tripped twice' });

    expect(await summarizeEntities([card])).toBe('Breaker C7-P4 trips.');
  });

  it('is rejected if it is blank', async () => {
    setModelOutput(() => ' \n(C7-P1)');

    await expect(summarizeEntities([await storeCard(runtime)])).rejects.toThrow(
      'could not be generated',
    );
  });
});

describe.each([
  ['Latin', LATIN_SENTENCE],
  ['CJK', CJK_SENTENCE],
])('a long report in %s text', (_, sentence) => {
  it('keeps every request within 4,096 tokens, even if the model ignores maxTokens', async () => {
    setModelOutput(() => sentence.repeat(500));

    await summarizeEntities(await storeLongCards(30, sentence));

    expect(Math.max(...getRequests().map(countRequestTokens))).toBeLessThanOrEqual(4096);
  });

  it('keeps every request within 4,096 tokens for one card of the maximum length', async () => {
    await summarizeEntities(await storeLongCards(1, sentence, MAX_TEXT_LENGTH));

    expect(Math.max(...getRequests().map(countRequestTokens))).toBeLessThanOrEqual(4096);
  });

  it('sends all text of a card of the maximum length', async () => {
    const [card] = await storeLongCards(1, sentence, MAX_TEXT_LENGTH);

    await summarizeEntities([card]);

    const cardParts = getRequests().map(({ prompt }) => prompt.split('Card\n')[1] ?? '');
    expect(cardParts.join('')).toBe(card.text.trim());
  });

  it('retains every card across several levels of combining', async () => {
    setModelOutput(({ prompt }) => `${prompt.match(/<\d+>/g).join('')} ${sentence.repeat(50)}`);

    const summary = await summarizeEntities(await storeLongCards(60, sentence));

    expect(summary.match(/\d+/g).map(Number)).toEqual([...Array(60).keys()]);
  });
});

describe('generateReportSummary', () => {
  it('rejects an empty report', async () => {
    await expect(summarizeEntities([])).rejects.toThrow('This report has no cards');
  });

  it('reports progress that increases to 1', async () => {
    const fractions = [];

    await summarizeEntities(await storeLongCards(30), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual([...fractions.slice(0, -1).sort((a, b) => a - b), 1]);
  });

  it('sends no further request after signal is aborted', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    const generation = summarizeEntities(await storeLongCards(30), options);

    await expect(generation).rejects.toMatchObject({ name: 'AbortError' });
    expect(getRequests()).toHaveLength(1);
  });

  it('releases the wake lock after a failure', async () => {
    runtime.summarizer.generateSummary.mockRejectedValue(new Error('Guardrail violation'));

    await expect(summarizeEntities([await storeCard(runtime)])).rejects.toThrow();

    expect(runtime.wakeLock.isWakeLockAcquired()).toBe(false);
  });
});
