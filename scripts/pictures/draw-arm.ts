import { getEdgeColour, SKIN_COLOUR, SKIN_EDGE_COLOUR } from './colours';
import { loadArtFragment } from './fragments';
import { createLimbPath, getAngle, getDistance, interpolatePoint, type Point } from './geometry';
import type { Arm } from './person-schema';
import type { Person } from './resolve-person';
import { applyTransform, drawFill, drawStroke, mirrorMarkup } from './svg';

const ARM_WIDTH = 9;
const EDGE_WIDTH = 1;
const LONG_SLEEVE_WIDTH = 11;
const MAX_SHORT_SLEEVE_LENGTH = 13;

function drawHand({ elbow, wrist, hand, angle, handScale, flipHand }: Arm): string {
  // Hand files point towards -y, which is 90 degrees anticlockwise of the +x axis.
  const rotation = angle ?? getAngle(elbow, wrist) + 90;
  return applyTransform(
    `translate(${wrist}) rotate(${rotation}) scale(${flipHand ? -handScale : handScale} ${handScale})`,
    loadArtFragment('people/hands', hand),
  );
}

function drawShortSleeve(shoulder: Point, elbow: Point, colour: string): string {
  const length = Math.min(MAX_SHORT_SLEEVE_LENGTH, getDistance(shoulder, elbow) * 0.55);
  const outline = `M0 -6H${length}Q${length + 1.6} 0 ${length} 6.4`;
  return applyTransform(
    `translate(${shoulder}) rotate(${getAngle(shoulder, elbow)})`,
    drawFill(`${outline}H0A6.2 6.2 0 0 1 0 -6Z`, colour) +
      drawStroke(`${outline}H4`, getEdgeColour(colour), 1.1),
  );
}

function drawLongSleeve(shoulder: Point, { elbow, wrist }: Arm, colour: string): string {
  const cuff = interpolatePoint(elbow, wrist, 0.9);
  const cuffEdge = interpolatePoint(elbow, wrist, 0.95);
  const edgeWidth = LONG_SLEEVE_WIDTH + 2 * EDGE_WIDTH;
  return (
    drawStroke(
      createLimbPath(shoulder, elbow, cuffEdge),
      getEdgeColour(colour),
      edgeWidth,
      'butt',
    ) +
    drawStroke(`M${shoulder}h0`, colour, LONG_SLEEVE_WIDTH + EDGE_WIDTH) +
    drawStroke(createLimbPath(shoulder, elbow, cuff), colour, LONG_SLEEVE_WIDTH, 'butt')
  );
}

function drawArmAtShoulder(shoulder: Point, arm: Arm, { clothing }: Person): string {
  const { elbow, wrist } = arm;
  // Drawn over the hand, the forearm hides the part of the hand's edge that crosses the wrist.
  const forearmPath = `M${interpolatePoint(elbow, wrist, 0.4)}L${wrist}`;
  const handAndForearm = drawHand(arm) + drawStroke(forearmPath, SKIN_COLOUR, ARM_WIDTH);
  if (arm.forearmOnly) return handAndForearm;

  const armPath = createLimbPath(shoulder, elbow, wrist);
  return [
    drawStroke(armPath, SKIN_EDGE_COLOUR, ARM_WIDTH + 2 * EDGE_WIDTH),
    drawStroke(armPath, SKIN_COLOUR, ARM_WIDTH),
    clothing.sleeves === 'short' ? drawShortSleeve(shoulder, elbow, clothing.topColour) : '',
    handAndForearm,
    clothing.sleeves === 'long' ? drawLongSleeve(shoulder, arm, clothing.topColour) : '',
  ].join('');
}

/** Draws one arm. In the front view, the image-left arm is mirrored, so its +x points outwards. */
export function drawArm(person: Person, side: 'left' | 'right'): string {
  const arm = side === 'left' ? person.leftArm : person.rightArm;
  if (!arm) return '';
  const { shoulder } = person.skeleton;
  if (person.view === 'side') return drawArmAtShoulder([0, shoulder[1] + 2], arm, person);
  const markup = drawArmAtShoulder(shoulder, arm, person);
  return side === 'left' ? mirrorMarkup(markup) : markup;
}
