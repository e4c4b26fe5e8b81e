import { darkColors, highlighters, highlightInk, lightColors } from './colors';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The pairs that miss WCAG's 4.5:1. */
function tooFaint(inks, grounds) {
  return inks.flatMap((ink) =>
    grounds.flatMap((ground) => {
      const ratio = (luminance(ink) + 0.05) / (luminance(ground) + 0.05);
      return Math.max(ratio, 1 / ratio) < 4.5 ? `${ink} on ${ground}` : [];
    }),
  );
}

test.each([
  ['dark', darkColors],
  ['light', lightColors],
])('all %s text can be read on every ground', (_, colors) => {
  const named = (pattern) =>
    Object.keys(colors).flatMap((name) => (pattern.test(name) ? colors[name] : []));
  const inks = named(/^ink|Ink$|^(chemPhys|cars|bioBiochem|psychSoc)$/);
  expect(inks).toHaveLength(11);
  expect(tooFaint(inks, named(/^(page|sheet|well|raised|onSolid)$|Wash$/))).toEqual([]);
  expect(tooFaint([colors.onFill], named(/^(brandFill|brandPressed|dangerFill)$/))).toEqual([]);
});

test('highlighted text can be read under every highlighter', () => {
  expect(tooFaint([highlightInk], Object.values(highlighters))).toEqual([]);
});
