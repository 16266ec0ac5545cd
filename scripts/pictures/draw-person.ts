import { getEdgeColour, replaceColours } from './colours';
import type { Layer, PersonLayer } from './composition-schema';
import { drawArm } from './draw-arm';
import { drawBackHair, drawHead } from './draw-head';
import { drawLeg, drawPelvis } from './draw-legs';
import { loadArtFragment } from './fragments';
import { resolvePerson, type Person } from './resolve-person';
import { applyTransform } from './svg';

function drawTop({ clothing }: Person): string {
  return replaceColours(loadArtFragment('people/tops', clothing.top), {
    '#2BB3C0': clothing.topColour,
    '#148C9B': getEdgeColour(clothing.topColour),
  });
}

/** Rotates upper-body `markup` about the hips. */
function applyLean({ lean, skeleton }: Person, markup: string): string {
  return applyTransform(`rotate(${lean} 0 ${skeleton.hip[1]})`, markup);
}

/** Draws a person in rig coordinates, whose origin is the centre of the head. */
export function drawPerson(
  layer: PersonLayer,
  drawAttachedLayers: (layers?: Layer[]) => string,
): string {
  const person = resolvePerson(layer.source.replace('person:', ''), layer);
  const head = drawHead(person, drawAttachedLayers(layer.headLayers));
  if (layer.headOnly) return drawBackHair(person) + head;

  const leftArm = drawArm(person, 'left');
  const rightArm = drawArm(person, 'right');
  if (layer.armsOnly) return applyLean(person, leftArm + rightArm);

  const isLeftArmBehind = person.leftArm?.behindBody;
  const isRightArmBehind = person.rightArm?.behindBody || person.view === 'side';
  const backArms = (isLeftArmBehind ? leftArm : '') + (isRightArmBehind ? rightArm : '');
  const frontArms = (isLeftArmBehind ? '' : leftArm) + (isRightArmBehind ? '' : rightArm);
  const upperBody = [
    drawBackHair(person),
    drawTop(person),
    drawAttachedLayers(layer.bodyLayers),
    head,
    drawAttachedLayers(layer.heldLayers),
    frontArms,
    drawAttachedLayers(layer.frontLayers),
  ];
  return [
    drawAttachedLayers(layer.backLayers),
    applyLean(person, backArms),
    drawLeg(person, 'right'),
    drawAttachedLayers(layer.seatLayers),
    drawLeg(person, 'left'),
    drawPelvis(person),
    applyLean(person, upperBody.join('')),
  ].join('');
}
