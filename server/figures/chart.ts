import * as vega from 'vega';
import { expressionInterpreter } from 'vega-interpreter';
import { compile, type Config, type TopLevelSpec } from 'vega-lite';
import { applyPalette, type Palette } from './palette';
import { textWidth } from './text';

declare module 'vega' {
  /** Vega's hook for measuring text without a canvas, which its typings leave out. */
  const textMetrics: {
    width: (item: { fontSize?: number; limit?: number }, text: unknown) => number;
  };
}

const MAX_SEQUENCE_POINTS = 20_000;

// Vega's own guess of 0.8 em a character would spend a third of a phone's width on margins.
vega.textMetrics.width = ({ fontSize = 11, limit }, text) =>
  Math.min(textWidth(String(text ?? ''), fontSize), limit || Infinity);

function themed(palette: Palette): Config {
  const { ink, muted, grid, blue, orange, green, red, violet } = palette;
  const labels = { labelColor: ink, labelFontSize: 12, labelLimit: 0 };
  const titles = {
    titleColor: ink,
    titleFontSize: 12,
    titleFontWeight: 600,
    titleLimit: 0,
  } as const;
  return {
    font: 'Inter',
    background: 'transparent',
    padding: 6,
    view: {
      continuousWidth: 270,
      continuousHeight: 170,
      discreteWidth: 270,
      discreteHeight: 170,
      stroke: null,
    },
    range: { category: [blue, orange, green, violet, red, muted] },
    axis: {
      ...labels,
      ...titles,
      domainColor: muted,
      tickColor: muted,
      gridColor: grid,
      labelPadding: 4,
      titlePadding: 8,
    },
    axisX: { grid: false, labelAngle: 0, labelFlush: false },
    axisBand: { ticks: false, labelPadding: 6 },
    legend: {
      ...labels,
      ...titles,
      orient: 'bottom',
      offset: 10,
      columnPadding: 14,
      rowPadding: 4,
      symbolStrokeWidth: 2.5,
      symbolBaseStrokeColor: ink,
    },
    header: { ...labels, ...titles },
    title: { color: ink, subtitleColor: muted, fontSize: 13, fontWeight: 600, offset: 8 },
    scale: { bandPaddingInner: 0.3 },
    mark: { color: blue },
    line: { strokeWidth: 2.5, strokeJoin: 'round' },
    point: { size: 45, filled: true, opacity: 1 },
    rule: { color: ink },
    text: { color: ink, fontSize: 12 },
  };
}

function refuseUnsafeData(key: string, value: unknown): unknown {
  if (key === 'url') throw new Error('A graph cannot load a url. Put its data in "values".');
  if (key === 'sequence') {
    const { start = 0, stop = 0, step = 1 } = Object(value) as Record<string, number>;
    if ((stop - start) / step > MAX_SEQUENCE_POINTS) {
      throw new Error(
        `A sequence can have at most ${MAX_SEQUENCE_POINTS} points. Use a larger step.`,
      );
    }
  }
  return value;
}

export async function chartSvg(source: object, palette: Palette): Promise<string> {
  const spec = JSON.parse(
    applyPalette(JSON.stringify(source, refuseUnsafeData), palette),
  ) as TopLevelSpec;
  // A view logs its errors and goes on to draw an empty chart.
  const errors: unknown[] = [];
  const logger = vega.logger(vega.Error, undefined, (_method, _level, [error]) =>
    errors.push(error),
  );
  const compiled = compile(spec, { config: themed(palette), logger }).spec;
  const view = new vega.View(vega.parse(compiled, undefined, { ast: true }), {
    renderer: 'none',
    expr: expressionInterpreter,
    logger,
  });
  try {
    const svg = await view.toSVG();
    if (errors.length > 0) throw new Error(String(errors[0]));
    return svg;
  } finally {
    view.finalize();
  }
}
