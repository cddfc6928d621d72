import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A phone's input grows by itself, and its return key starts a new line. */
export function useReplyInput(_text: string, _send: () => void): TextInputProps & { ref?: Ref<TextInput> } {
  return {};
}
