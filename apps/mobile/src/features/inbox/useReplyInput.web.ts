import { useLayoutEffect, useRef, type KeyboardEvent, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

const hasKeyboard = (): boolean => matchMedia('(pointer: fine)').matches;

/** Grows the box with its text. With a real keyboard, it is ready to be typed in and sends on Enter. */
export function useReplyInput(text: string, send: () => void): TextInputProps & { ref?: Ref<TextInput> } {
  const ref = useRef<TextInput & HTMLTextAreaElement>(null);
  useLayoutEffect(() => {
    const box = ref.current;
    if (!box) return;
    box.style.height = 'auto';
    if (text) box.style.height = `${box.scrollHeight + box.offsetHeight - box.clientHeight}px`;
  }, [text]);

  return {
    ref,
    numberOfLines: 1,
    // The Enter that opened a thread must not go on to send its draft.
    autoFocus: hasKeyboard() && text === '',
    onKeyPress(event) {
      const { key, shiftKey, nativeEvent, keyCode } = event as unknown as KeyboardEvent;
      // Enter also confirms a word in an input method, which Safari reports only as code 229.
      const composing = nativeEvent.isComposing || keyCode === 229;
      if (key !== 'Enter' || shiftKey || composing || !hasKeyboard()) return;
      event.preventDefault();
      send();
    },
  };
}
