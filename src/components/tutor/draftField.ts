import { Platform, type TextInputProps, type TextStyle } from 'react-native';
import { hasMouse } from '../rich-text/useMouseSelection';

const style: TextStyle = { maxHeight: 130, lineHeight: 24 };

/** A field that grows with its text, as it does by itself on a phone. At a desk, Enter sends. */
export function draftFieldProps(submit: () => void): TextInputProps {
  if (Platform.OS !== 'web') return { style };
  return {
    numberOfLines: 1,
    style: { ...style, fieldSizing: 'content' } as TextStyle,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || !hasMouse()) return;
      event.preventDefault();
      submit();
    },
  };
}
