import { screen } from '@testing-library/react-native';
import { buildPhotos } from '../../../dev/testing/builders';
import { readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { dragShape, openMarkupEditor } from '../../../dev/testing/photoSteps';
import { pressControl, renderApp, restartApp } from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';

const ARROW = { type: 'arrow', x1: 0.1, y1: 0.1, x2: 0.5, y2: 0.25 };
const ELLIPSE = { type: 'ellipse', x1: 0.6, y1: 0.6, x2: 0.9, y2: 0.9 };

let runtime;
let card;

async function openEditor(markup) {
  runtime = await createTestRuntime();
  card = await storeCard(runtime, { photos: buildPhotos(1, { markup }) });
  await renderApp(runtime);
  await pressControl(card.text);
  await pressControl('Open photo P1');
  await openMarkupEditor();
}

async function saveMarkup() {
  await pressControl('Done marking up');
  await pressControl('Close');
  await pressControl('Done');
  return (await readCard(runtime, card.id)).photos[0].markup;
}

describe('the markup editor', () => {
  it('stores a drag as an arrow, in fractions of the photo', async () => {
    await openEditor([]);

    await dragShape([40, 30], [200, 75]);

    expect(await saveMarkup()).toEqual([ARROW]);
  });

  it('ends an ellipse at the edge of the photo', async () => {
    await openEditor([]);
    await pressControl('Ellipse', 'radio');

    await dragShape([240, 180], [450, -20]);

    expect(await saveMarkup()).toEqual([{ ...ELLIPSE, x2: 1, y2: 0 }]);
  });

  it.each([
    ['a tap', [43, 33], 1],
    ['a pinch', [200, 75], 2],
  ])('draws nothing for %s', async (name, end, touchCount) => {
    await openEditor([]);

    await dragShape([40, 30], end, { touchCount });

    expect(await saveMarkup()).toEqual([]);
  });

  it('undoes a shape that was saved earlier', async () => {
    await openEditor([ARROW, ELLIPSE]);

    await pressControl('Undo');

    expect(await saveMarkup()).toEqual([ARROW]);
  });

  it('undoes Clear', async () => {
    await openEditor([ARROW, ELLIPSE]);
    await pressControl('Clear');

    await pressControl('Undo');

    expect(await saveMarkup()).toEqual([ARROW, ELLIPSE]);
  });

  it('rejects a 51st shape', async () => {
    await openEditor(Array(50).fill(ELLIPSE));

    await dragShape([40, 30], [200, 75]);

    expect(screen.getByText('Maximum 50 shapes')).toBeOnTheScreen();
    expect(await saveMarkup()).toHaveLength(50);
  });

  it('keeps a shape when the app is killed before Done', async () => {
    await openEditor([]);
    await dragShape([40, 30], [200, 75]);

    await restartApp(runtime);
    await pressControl('Done');

    expect((await readCard(runtime, card.id)).photos[0].markup).toEqual([ARROW]);
  });
});
