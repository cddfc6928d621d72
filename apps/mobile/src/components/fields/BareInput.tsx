import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export const InSheet = createContext(false);

/** A sheet rises with the keyboard only for its own kind of input. */
export function BareInput(props: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const Input = useContext(InSheet) ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return <Input {...props} />;
}
