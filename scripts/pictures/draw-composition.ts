import { runWithErrorContext } from '../support/errors';
import { listColours, replaceColours } from './colours';
import {
  isGroupLayer,
  isPersonLayer,
  type ArtworkLayer,
  type Composition,
  type Layer,
  type Transform,
} from './composition-schema';
import { drawPerson } from './draw-person';
import { loadSourceFragment } from './fragments';
import { applyTransform, CANVAS_CENTRE, suffixIds } from './svg';
import { expandTemplate } from './templates';

const RIG_ORIGIN = 0;

function drawArtwork({ source, recolor = {} }: ArtworkLayer): string {
  const markup = loadSourceFragment(source);
  for (const colour of Object.keys(recolor)) {
    const sourceColours = listColours(markup);
    if (!sourceColours.includes(colour.toLowerCase())) {
      throw new Error(
        `recolor key ${colour} is absent from "${source}", which has ${sourceColours.join(' ')}`,
      );
    }
  }
  return replaceColours(markup, recolor);
}

/** Draws the content of `layer` around the origin. */
function drawLayerContent(layer: Layer): string {
  if (isPersonLayer(layer)) {
    let attachmentCount = 0;
    return drawPerson(layer, (layers = []) =>
      suffixIds(drawLayers(layers, RIG_ORIGIN), String(attachmentCount++)),
    );
  }
  const markup = isGroupLayer(layer) ? drawLayers(layer.layers, CANVAS_CENTRE) : drawArtwork(layer);
  return applyTransform(`translate(${-CANVAS_CENTRE} ${-CANVAS_CENTRE})`, markup);
}

function positionMarkup(markup: string, transform: Transform, defaultCoordinate: number): string {
  const {
    x = defaultCoordinate,
    y = defaultCoordinate,
    scale = 1,
    rotate = 0,
    flip,
    opacity,
  } = transform;
  return applyTransform(
    `translate(${x} ${y}) rotate(${rotate}) scale(${flip ? -scale : scale} ${scale})`,
    opacity === undefined ? markup : `<g opacity="${opacity}">${markup}</g>`,
  );
}

function drawLayers(layers: Layer[], defaultCoordinate: number): string {
  return layers
    .map((layer, index) => {
      const content = suffixIds(drawLayerContent(layer), String(index));
      return positionMarkup(content, layer, defaultCoordinate);
    })
    .join('');
}

/** Returns the SVG markup of `composition`. Every error message includes the composition id. */
export function drawComposition(composition: Composition): string {
  return runWithErrorContext(`Composition "${composition.id}"`, () =>
    drawLayers(expandTemplate(composition), CANVAS_CENTRE),
  );
}
