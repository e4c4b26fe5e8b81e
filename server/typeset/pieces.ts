/** Flattens MathJax's SVG into bare path data, so no markup ever reaches a device. */
import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { UNITS_PER_EM, type FormulaPiece } from '@stemlark/domain/richText/formula';
import svgpath from 'svgpath';

const MAX_SIDE = 80 * UNITS_PER_EM;
const MAX_PATH_LENGTH = 200_000;
/** Anything narrower is easier to read whole than broken over two lines. */
const KEEP_WHOLE_WIDTH = 8 * UNITS_PER_EM;
const LINE_WIDTH = 70;
/** The gap for each of MathJax's break sizes. From 3 up, the break is at an operator or relation. */
const GAPS = [0, 111, 167, 222, 278, 333];
const FIRST_BREAKABLE_SIZE = 3;

type Outline = Pick<FormulaPiece, 'glyphs' | 'bars'>;
type Box = [x: number, y: number, width: number, height: number];

function attribute(element: LiteElement, name: string): string {
  return String(element.attributes[name] ?? '');
}

function numbers(element: LiteElement, ...names: [string, string, string, string]): Box {
  return names.map((name) => parseFloat(attribute(element, name)) || 0) as Box;
}

function viewBox(svg: LiteElement): Box {
  const box = attribute(svg, 'viewBox').split(' ').map(Number);
  if (box.length !== 4) throw new Error('This formula has no fixed size');
  return box as Box;
}

function elementsIn(parent: LiteElement): LiteElement[] {
  return parent.children.filter((child) => child instanceof LiteElement);
}

function join(outlines: Outline[]): Outline {
  return {
    glyphs: outlines.map((outline) => outline.glyphs).join(''),
    bars: outlines.map((outline) => outline.bars).join(''),
  };
}

function reshape(outline: Outline, change: (path: typeof svgpath) => typeof svgpath): Outline {
  const apply = (data: string): string => change(svgpath(data).abs()).toString();
  return { glyphs: apply(outline.glyphs), bars: apply(outline.bars) };
}

function stroke([x1, y1, x2, y2]: Box, element: LiteElement): string {
  const width = parseFloat(attribute(element, 'stroke-width')) || LINE_WIDTH;
  const scale = width / 2 / (Math.hypot(x2 - x1, y2 - y1) || 1);
  const [dx, dy] = [(y2 - y1) * scale, (x1 - x2) * scale];
  return `M${x1 + dx} ${y1 + dy}L${x2 + dx} ${y2 + dy} ${x2 - dx} ${y2 - dy} ${x1 - dx} ${y1 - dy}Z`;
}

function rectangle(rect: LiteElement): string {
  const [left, top, width, height] = numbers(rect, 'x', 'y', 'width', 'height');
  const [right, bottom] = [left + width, top + height];
  const isFrame = attribute(rect, 'fill') === 'none' || attribute(rect, 'data-frame') !== '';
  if (!isFrame) return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const sides: Box[] = [
    [left, top, right, top],
    [right, top, right, bottom],
    [right, bottom, left, bottom],
    [left, bottom, left, top],
  ];
  return sides.map((side) => stroke(side, rect)).join('');
}

/** A stretched arrow shaft or bracket: an oversized straight glyph, cut off at its viewBox. */
function clipped(svg: LiteElement): Outline {
  const [left, top, width, height] = viewBox(svg);
  const [x, y] = numbers(svg, 'x', 'y', 'width', 'height');
  return reshape(contents(svg), (path) =>
    path
      .iterate((segment) => {
        for (let index = 1; index < segment.length; index += 1) {
          const isY = segment[0] === 'V' || index % 2 === 0;
          const [low, high] = isY ? [top, top + height] : [left, left + width];
          segment[index] = Math.min(high, Math.max(low, Number(segment[index])));
        }
      })
      .translate(x - left, y - top),
  );
}

function shape(element: LiteElement): Outline {
  switch (element.kind) {
    case 'g':
      return contents(element);
    case 'svg':
      return clipped(element);
    case 'path':
      return { glyphs: attribute(element, 'd'), bars: '' };
    case 'rect':
      return { glyphs: '', bars: rectangle(element) };
    case 'line':
      return { glyphs: '', bars: stroke(numbers(element, 'x1', 'y1', 'x2', 'y2'), element) };
    case 'text':
      throw new Error('The math font lacks a character in this formula');
    default:
      throw new Error('This formula uses a notation that cannot be drawn');
  }
}

function contents(parent: LiteElement): Outline {
  return join(
    elementsIn(parent).map((child) => {
      const transform = attribute(child, 'transform');
      return transform ? reshape(shape(child), (path) => path.transform(transform)) : shape(child);
    }),
  );
}

function glue(left: FormulaPiece, right: FormulaPiece): FormulaPiece {
  const offset = left.width + right.spaceBefore;
  return {
    ...join([left, reshape(right, (path) => path.translate(offset, 0))]),
    width: offset + right.width,
    height: Math.max(left.height, right.height),
    depth: Math.max(left.depth, right.depth),
    spaceBefore: left.spaceBefore,
  };
}

function compact(piece: FormulaPiece): FormulaPiece {
  return {
    ...reshape(piece, (path) => path.round(0).rel()),
    width: Math.ceil(piece.width),
    height: Math.ceil(piece.height),
    depth: Math.ceil(piece.depth),
    spaceBefore: piece.spaceBefore,
  };
}

/** The formula cut at the places where a line may break. */
export function toPieces(container: LiteElement): FormulaPiece[] {
  const parts: FormulaPiece[] = [];
  let breakSize = 0;
  for (const element of elementsIn(container)) {
    if (element.kind !== 'svg') {
      breakSize = Number(attribute(element, 'size'));
      continue;
    }
    const [, top, width, span] = viewBox(element);
    const size = { width, height: -top, depth: span + top, spaceBefore: GAPS[breakSize] ?? 0 };
    const part = { ...contents(element), ...size };
    const previous = breakSize < FIRST_BREAKABLE_SIZE ? parts.pop() : undefined;
    parts.push(previous ? glue(previous, part) : part);
  }

  const width = parts.reduce((sum, part) => sum + part.spaceBefore + part.width, 0);
  const pieces = (width < KEEP_WHOLE_WIDTH ? [parts.reduce(glue)] : parts).map(compact);
  const { glyphs, bars } = join(pieces);
  const isHuge = pieces.some(
    (piece) => Math.max(piece.width, piece.height + piece.depth) > MAX_SIDE,
  );
  if (isHuge || glyphs.length + bars.length > MAX_PATH_LENGTH) {
    throw new Error('This formula is too large to show');
  }
  return pieces;
}
