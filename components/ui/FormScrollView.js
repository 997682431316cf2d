import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { sharedStyles } from '../../theme';

// Keeps one line of the field's error or hint visible.
const FIELD_MARGIN = 32;

/** Scrolls a form. It keeps the focused input above the keyboard, and buttons take the first tap. */
export function FormScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  // iOS does not scroll when KeyboardAvoidingView shrinks the viewport, and neither platform does
  // when content, such as tag suggestions, is inserted above the input.
  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (left, top, width, height) => {
      const minOffset = top + height + FIELD_MARGIN - viewportRef.current.height;
      if (minOffset > viewportRef.current.offset) {
        scrollViewRef.current.scrollTo({ y: minOffset });
      }
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedInput();
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={sharedStyles.content}
      onLayout={handleLayout}
      onScroll={handleScroll}
      onContentSizeChange={revealFocusedInput}
    >
      {children}
    </ScrollView>
  );
}
