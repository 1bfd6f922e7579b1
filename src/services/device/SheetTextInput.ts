import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, RefAttributes } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A text input that keeps its bottom sheet above the keyboard. It renders only inside a sheet. */
export type SheetTextInputComponent = ComponentType<TextInputProps & RefAttributes<TextInput>>;

// The library types its ref as `TextInput | undefined`; at runtime it is a TextInput or null.
export const PhoneSheetTextInput = BottomSheetTextInput as SheetTextInputComponent;
