import { fireEvent, screen } from '@testing-library/react-native';
import { readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { pressControl, pressImmediately, renderApp } from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';

let runtime;
let card;

beforeEach(async () => {
  runtime = await createTestRuntime();
  await storeCard(runtime, { text: 'Quay wall', groupName: 'Southport' });
  card = await storeCard(runtime, { text: 'Seal leaks', groupName: 'Northside' });
  await renderApp(runtime);
  fireEvent(await screen.findByRole('button', { name: 'Seal leaks' }), 'longPress');
  await pressControl('Set group');
});

it('keeps the chosen name when a double tap on it reaches Clear', async () => {
  await pressControl('Group: None');
  await pressControl('Southport', 'radio');

  await pressImmediately('Clear Group and Subgroup');
  await pressControl('Apply to 1 card');

  expect(await readCard(runtime, card.id)).toMatchObject({ groupName: 'Southport' });
});

it('changes no card on Clear alone', async () => {
  await pressControl('Clear Group and Subgroup');

  expect(await readCard(runtime, card.id)).toMatchObject({ groupName: 'Northside' });
});

it('removes the group on Clear and Apply', async () => {
  await pressControl('Clear Group and Subgroup');

  await pressControl('Apply to 1 card');

  expect(await readCard(runtime, card.id)).toMatchObject({ groupName: null });
});
