import { overlaps, type Cell, type Line } from '@stemlark/domain/richText/document';
import { piecesOf } from '@stemlark/domain/richText/formula';
import { toSpans } from '@stemlark/domain/richText/spans';
import { memo, use, type ReactElement } from 'react';
import { Text } from 'react-native';
import { shallow } from 'zustand/shallow';
import { RichTextContext } from './context';
import { SpanText } from './SpanText';
import { useLineStyle, type LineKind } from './useLineStyle';
import { useSpanStyle } from './useSpanStyle';
import { WordRow, type LineProps } from './WordRow';

interface Props {
  line: Line;
  kind: LineKind;
  align?: Cell['align'];
}

/** A paragraph or a table cell. */
export function TextLine({ line, kind, align = 'left' }: Props): ReactElement {
  const { assets, washes, onWordPress } = use(RichTextContext);
  const style = useLineStyle(kind);
  // Evidence that reaches the end of a line is a whole table, which is framed instead.
  const own = washes.filter(
    (wash) => overlaps(wash, line) && (wash.color !== 'evidence' || wash.end < line.end),
  );
  return (
    <StableLine
      line={line}
      align={align}
      style={style}
      math={assets.math}
      washes={own}
      onWordPress={onWordPress}
    />
  );
}

function isSameLine(
  { washes: before, ...was }: LineProps,
  { washes: after, ...now }: LineProps,
): boolean {
  return (
    shallow(was, now) &&
    before.length === after.length &&
    before.every((wash, index) => shallow(wash, after[index]))
  );
}

const StableLine = memo(function StableLine(props: LineProps): ReactElement {
  const { line, align, style, math, washes, onWordPress } = props;
  const spanStyle = useSpanStyle(style);
  // A drawing inside Text overprints the next line, so such a paragraph is laid out word by word.
  if (onWordPress || line.runs.some(({ tex }) => piecesOf(tex, math)))
    return <WordRow {...props} />;

  return (
    <Text style={[style, { textAlign: align }]}>
      {toSpans(line.runs, washes).map((span) => {
        const isPlain = !span.bold && !span.italic && span.tex === null && span.washes.length === 0;
        return isPlain ? (
          span.text
        ) : (
          <SpanText key={span.start} span={span} math={math} style={spanStyle(span)} />
        );
      })}
    </Text>
  );
}, isSameLine);
