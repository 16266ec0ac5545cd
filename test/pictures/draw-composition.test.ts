import type { Layer } from '@/scripts/pictures/composition-schema';
import { drawComposition } from '@/scripts/pictures/draw-composition';

function drawScene(...layers: Layer[]) {
  return drawComposition({ id: 'scene', layers });
}

test.each(['noto:missing', 'object:missing', 'mark:missing', 'person:missing'])(
  'rejects the unknown source %s and names the composition',
  (source) => {
    expect(() => drawScene({ source })).toThrow(/Composition "scene".*missing/);
  },
);

test.each(['expression', 'pose', 'leftArm', 'legPose', 'hair'])(
  'rejects an unknown %s and names the composition',
  (field) => {
    expect(() => drawScene({ source: 'person:girl', [field]: 'missing' })).toThrow(
      /Composition "scene".*missing/,
    );
  },
);

test('rejects a recolor key that is absent from the source', () => {
  expect(() => drawScene({ source: 'mark:arrow', recolor: { '#123456': '#000000' } })).toThrow(
    'Composition "scene": recolor key #123456 is absent from "mark:arrow"',
  );
});

test('matches recolor keys case-insensitively', () => {
  const markup = drawScene({ source: 'mark:arrow', recolor: { '#43a047': '#123456' } });

  expect(markup).toContain('fill="#123456"');
});

test('does not apply one recolor entry to the result of another', () => {
  const markup = drawScene({
    source: 'mark:plus',
    recolor: { '#43A047': '#fff', '#fff': '#43A047' },
  });

  expect(markup).toContain('fill="#fff"');
});

test('gives each copy of a source distinct element ids', () => {
  const painSpot = { source: 'mark:pain-spot' };
  const markup = drawScene(painSpot, {
    source: 'person:boy',
    headLayers: [painSpot],
    heldLayers: [painSpot],
  });

  expect(new Set(markup.match(/ id="[^"]+"/g)).size).toBe(3);
});

test("overrides a named pose with the layer's own fields", () => {
  const markup = drawScene({ source: 'person:boy', pose: 'run', lean: 33 });

  expect(markup).toContain('rotate(33 ');
});
