import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from '../FormScrollView';

const INPUT_HEIGHT = 48;

let scrollView;

// Jest computes no layout, so these tests supply the measurements.
function setInputTop(top) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_, onSuccess) => onSuccess(0, top, 300, INPUT_HEIGHT),
  });
}

function setViewportHeight(height) {
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
}

function showKeyboard() {
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
}

beforeEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
  render(<FormScrollView />);
  scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.scrollTo.mockClear();
  setInputTop(500);
});

describe('FormScrollView', () => {
  it('reveals the input if the viewport shrinks before the keyboard appears, as on iOS', () => {
    setViewportHeight(400);

    showKeyboard();

    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 180 });
  });

  it('reveals the input if the viewport shrinks after the keyboard appears, as on Android', () => {
    setViewportHeight(700);
    showKeyboard();

    setViewportHeight(400);

    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 180 });
  });

  it('reveals the input after content is inserted above it', () => {
    setViewportHeight(600);
    showKeyboard();

    setInputTop(560);
    fireEvent(scrollView, 'contentSizeChange', 390, 900);

    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 40 });
  });

  it('does not scroll if the input is visible', () => {
    setViewportHeight(400);
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 200 } } });

    showKeyboard();

    expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
  });
});
