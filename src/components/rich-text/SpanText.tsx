import type { MathTable } from '@stemlark/domain/richText/formula';
import type { Span } from '@stemlark/domain/richText/spans';
import { runsText } from '@stemlark/domain/richText/text';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { offsetProps } from './useMouseSelection';

interface Props extends Pick<TextProps, 'style' | 'onPress'> {
  span: Span;
  math: MathTable;
}

/** Words, or a formula that is shown as text. */
export function SpanText({ span, math, style, onPress }: Props): ReactElement {
  return (
    // Without a role, phones would announce every pressable word as a link.
    <Text {...offsetProps(span.start)} role={onPress && 'none'} style={style} onPress={onPress}>
      {span.tex === null ? span.text : <Text>{runsText([span], math)}</Text>}
    </Text>
  );
}
