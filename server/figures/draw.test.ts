import assert from 'node:assert/strict';
import { symlinkSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import sharp from 'sharp';
import { freshPath, saved } from '../../test/server/questionFiles';
import { drawFigure } from './draw';
import { PALETTES } from './palette';

const svg = (content) => ({ kind: 'svg', text: `<svg viewBox="0 0 40 20">${content}</svg>` });
const picture = (file, name = path.basename(file)) => ({
  kind: 'file',
  folder: path.dirname(file),
  path: name,
});
const graph = (data, transform = []) => ({
  kind: 'vegaLite',
  spec: { data, transform, mark: 'point', encoding: { x: { field: 'x', type: 'quantitative' } } },
});

async function hasColor(webp, color) {
  const pixels = await sharp(webp).ensureAlpha().raw().toBuffer();
  return pixels.includes(Buffer.from(`${color.slice(1)}ff`, 'hex'));
}

for (const source of [
  svg('<text y="15">Kₘ</text>'),
  { kind: 'dot', text: 'digraph { Glucose -> Pyruvate }' },
  { kind: 'smiles', molecules: [{ smiles: 'CCO', label: 'Ethanol & <water>' }] },
  graph({ values: [{ x: 1 }] }),
]) {
  it(`draws ${source.kind} in each theme’s ink, at three pixels a point`, async () => {
    const { light, dark, width, onCard } = await drawFigure(source);
    const inks = [
      hasColor(light, PALETTES.light.ink),
      hasColor(dark, PALETTES.dark.ink),
      hasColor(dark, PALETTES.light.ink),
    ];
    assert.deepEqual(await Promise.all(inks), [true, true, false]);
    assert.deepEqual([(await sharp(light).metadata()).width, onCard], [width * 3, false]);
  });
}

it('turns a photograph upright and puts it on a card', async () => {
  const photo = sharp({ create: { width: 60, height: 20, channels: 3, background: 'red' } });
  const drawing = await drawFigure(
    picture(saved('a.jpg', await photo.withMetadata({ orientation: 6 }).jpeg().toBuffer())),
  );
  assert.deepEqual(drawing, {
    width: 20,
    height: 60,
    onCard: true,
    light: drawing.dark,
    dark: drawing.light,
  });
  assert.equal((await sharp(drawing.light).metadata()).height, 60);
});

it('refuses sources that are wrong or too large', async () => {
  for (const [source, message] of [
    [{ kind: 'smiles', molecules: [{ smiles: 'C(C)(C)(C)(C)C' }] }, /not a valid SMILES/],
    [{ kind: 'dot', text: 'digraph { a -> }' }, /syntax error/],
    [graph({ values: [{}] }, [{ calculate: 'datum.a.b', as: 'x' }]), /undefined/],
    [graph({ sequence: { start: 0, stop: 1e9 } }), /at most 20000 points/],
    [{ kind: 'svg', text: '<svg viewBox="0 0 9000 9000"></svg>' }, /50 megapixels/],
    [picture(saved('a.png', 'junk')), /unsupported image format/],
  ]) {
    await assert.rejects(drawFigure(source), message);
  }
});

it('reads nothing outside the question file’s folder', async () => {
  const [outside, link] = [saved('a.svg', svg('').text), freshPath('link.svg')];
  symlinkSync(outside, link);
  for (const name of ['link.svg', outside, path.relative(path.dirname(link), outside)]) {
    await assert.rejects(drawFigure(picture(link, name)), /outside this file's folder/);
  }
  await assert.rejects(drawFigure(svg(`<image href="${outside}"/>`)), /cannot load other files/);
  await assert.rejects(drawFigure(graph({ url: outside })), /cannot load a url/);
});

it('stacks molecules that would be too small side by side', async () => {
  const heightOf = async (...list) =>
    (await drawFigure({ kind: 'smiles', molecules: list.map((smiles) => ({ smiles })) })).height;
  const [small, wide] = ['CCO', `${'C'.repeat(11)}O`];
  assert.equal(await heightOf(small, small), await heightOf(small));
  assert.ok((await heightOf(wide, wide)) >= 2 * (await heightOf(wide)));
});
