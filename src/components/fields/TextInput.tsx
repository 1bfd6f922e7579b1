import { type ReactElement, type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useTheme } from '../../theme/theme';
import { getFontStyle, getTextMetrics, type TextVariant } from '../../theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The name for screen readers. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

const MIN_FONT_SIZE = 16;

/** A themed input without a frame. */
export function TextInput({
  value,
  onChangeText,
  label,
  variant = 'body',
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, scheme, usesSystemFont } = useTheme();
  const { fontSize, weight, letterSpacing, maxFontScale = 2 } = getTextMetrics(variant);

  // A sheet's portal delivers `value` one commit late. Rendering the stale value in between would
  // move the caret and cancel IME composition, so the typed text is mirrored here.
  const [mirror, setMirror] = useState({ value, text: value });
  if (mirror.value !== value) setMirror({ value, text: value });

  function handleChangeText(text: string): void {
    setMirror({ value, text });
    onChangeText(text);
  }

  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
      value={mirror.text}
      onChangeText={handleChangeText}
      style={[
        styles.input,
        getFontStyle(weight, usesSystemFont),
        { color: colors.text, fontSize: Math.max(MIN_FONT_SIZE, fontSize), letterSpacing },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
