import { impactAsync } from 'expo-haptics';
import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Heavy: 'heavy' },
  impactAsync: jest.fn(async () => {}),
}));

it('plays a heavy impact', async () => {
  await haptics.playFeedback();

  expect(impactAsync).toHaveBeenCalledWith('heavy');
});
