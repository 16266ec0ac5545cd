import { darkenColour, replaceColours, SKIN_COLOUR, SKIN_EDGE_COLOUR } from './colours';
import { loadArtFragment } from './fragments';
import {
  createLimbPath,
  getAngle,
  interpolatePoint,
  mirrorPoint,
  offsetPoint,
  type Point,
} from './geometry';
import type { Clothing, Leg, LegPose } from './person-schema';
import type { Person } from './resolve-person';
import { applyTransform, drawFill, drawStroke, mirrorMarkup } from './svg';

const LEG_WIDTH = 10.4;
const EDGE_WIDTH = 1;
const TROUSER_LEG_WIDTH = 16;
const SHORTS_LEG_WIDTH = 19;
const FRONT_PELVIS_RADIUS = 10;
const SIDE_PELVIS_RADIUS = 14;
const FRONT_SKIRT_HEM_OFFSET = 16;
const SIDE_SKIRT_HEM_OFFSET = 10;

function drawFoot({ ankle, angle, flipFoot }: Leg, { feet, shoeColour }: Clothing): string {
  return applyTransform(
    `translate(${ankle}) rotate(${angle}) scale(${flipFoot ? -1 : 1} 1)`,
    replaceColours(loadArtFragment('people/feet', feet), {
      '#FF8A3D': shoeColour,
      '#B55E19': darkenColour(shoeColour, 0.3),
    }),
  );
}

function drawLegwear(hip: Point, { knee, ankle }: Leg, clothing: Clothing): string {
  const { bottom, bottomColour } = clothing;
  if (bottom === 'skirt') return '';
  if (bottom === 'shorts') {
    const hem = interpolatePoint(hip, knee, 0.8);
    return drawStroke(`M${hip}L${hem}`, bottomColour, SHORTS_LEG_WIDTH, 'butt');
  }
  const trouserPath = createLimbPath(hip, knee, interpolatePoint(knee, ankle, 0.92));
  return drawStroke(trouserPath, bottomColour, TROUSER_LEG_WIDTH, 'butt');
}

function drawLegAtHip(hip: Point, leg: Leg, clothing: Clothing): string {
  const legPath = createLimbPath(hip, leg.knee, leg.ankle);
  return (
    drawStroke(legPath, SKIN_EDGE_COLOUR, LEG_WIDTH + 2 * EDGE_WIDTH) +
    drawStroke(legPath, SKIN_COLOUR, LEG_WIDTH) +
    drawFoot(leg, clothing) +
    drawLegwear(hip, leg, clothing)
  );
}

/** Draws one leg. In the front view, the image-left leg is mirrored, so its +x points outwards. */
export function drawLeg(
  { legPose, skeleton, view, clothing }: Person,
  side: 'left' | 'right',
): string {
  if (!legPose) return '';
  if (view === 'front') {
    const markup = drawLegAtHip(skeleton.hip, legPose[side], clothing);
    return side === 'left' ? mirrorMarkup(markup) : markup;
  }
  // The far leg is darker, so that the legs stay distinct where they overlap.
  const bottomColour = darkenColour(clothing.bottomColour, side === 'right' ? 0.18 : 0);
  return drawLegAtHip([0, skeleton.hip[1]], legPose[side], { ...clothing, bottomColour });
}

/** Returns path data that spans both thighs, from the outer side of each hip to the knees. */
function createSkirtPath({ view, skeleton }: Person, { left, right }: LegPose): string {
  const isSideView = view === 'side';
  const rightHip: Point = isSideView ? [0, skeleton.hip[1]] : skeleton.hip;
  const leftHip = mirrorPoint(rightHip);
  const firstKnee = isSideView ? left.knee : mirrorPoint(left.knee);
  const [leftKnee, rightKnee] =
    firstKnee[0] <= right.knee[0] ? [firstKnee, right.knee] : [right.knee, firstKnee];
  const leftNormal = getAngle(leftHip, leftKnee) + 90;
  const rightNormal = getAngle(rightHip, rightKnee) - 90;
  const hemOffset = isSideView ? SIDE_SKIRT_HEM_OFFSET : FRONT_SKIRT_HEM_OFFSET;
  const leftHem = offsetPoint(leftKnee, leftNormal, hemOffset);
  const rightHem = offsetPoint(rightKnee, rightNormal, hemOffset);
  const hemControl = offsetPoint(
    interpolatePoint(leftHem, rightHem, 0.5),
    getAngle(leftHem, rightHem) + 90,
    7,
  );
  const leftWaist = offsetPoint(leftHip, leftNormal, FRONT_PELVIS_RADIUS);
  const rightWaist = offsetPoint(rightHip, rightNormal, FRONT_PELVIS_RADIUS);
  return `M${leftWaist}L${leftHem}Q${hemControl} ${rightHem}L${rightWaist}Z`;
}

/** Draws the clothing that joins the two legs. */
export function drawPelvis(person: Person): string {
  const { legPose, skeleton, view, clothing } = person;
  if (!legPose) return '';
  const { hip } = skeleton;
  const colour = clothing.bottomColour;
  const pelvis =
    view === 'side'
      ? drawStroke(`M0 ${hip[1] - 2}h0`, colour, 2 * SIDE_PELVIS_RADIUS)
      : drawStroke(`M${mirrorPoint(hip)}L${hip}`, colour, 2 * FRONT_PELVIS_RADIUS);
  return clothing.bottom === 'skirt'
    ? pelvis + drawFill(createSkirtPath(person, legPose), colour)
    : pelvis;
}
