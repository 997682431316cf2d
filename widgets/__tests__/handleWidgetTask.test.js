import { render, screen } from '@testing-library/react-native';
import { handleWidgetTask } from '../handleWidgetTask';

jest.mock('react-native-android-widget', () => ({
  FlexWidget: 'FlexWidget',
  SvgWidget: 'SvgWidget',
  TextWidget: 'TextWidget',
}));

it.each([
  ['Take a photo for a new card', 'fieldnotescapture://capture?mode=camera'],
  ['Write a new card', 'fieldnotescapture://capture?mode=compose'],
  ['Start a stopwatch or countdown', 'fieldnotescapture://activities/new'],
])('renders the button "%s", which opens %s', async (label, uri) => {
  await handleWidgetTask({ widgetAction: 'WIDGET_ADDED', renderWidget: render });

  expect(screen.getByLabelText(label).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri },
  });
});
