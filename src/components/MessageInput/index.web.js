import {useLayoutEffect, useRef} from 'react';
import {TextInput, useWindowDimensions} from 'react-native';

// A touch keyboard has no Shift+Enter, so there Enter inserts a line break.
function isSubmitKey({key, shiftKey, isComposing}) {
  return key === 'Enter' && !shiftKey && !isComposing && !window.matchMedia('(pointer: coarse)').matches;
}

/** A text input that grows with its content. Enter calls onSubmitEditing, and Shift+Enter inserts a line break. */
export function MessageInput({onSubmitEditing, ...inputProps}) {
  const textAreaRef = useRef(null);
  const {width: windowWidth} = useWindowDimensions();

  useLayoutEffect(() => {
    const textArea = textAreaRef.current;
    // scrollHeight is never less than the current height.
    textArea.style.height = 'auto';
    textArea.style.height = `${textArea.scrollHeight + textArea.offsetHeight - textArea.clientHeight}px`;
  }, [inputProps.value, inputProps.placeholder, windowWidth]);

  function handleKeyPress(event) {
    if (isSubmitKey(event.nativeEvent)) {
      event.preventDefault();
      onSubmitEditing();
    }
  }

  return <TextInput ref={textAreaRef} multiline rows={1} onKeyPress={handleKeyPress} {...inputProps} />;
}
