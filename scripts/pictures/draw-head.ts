import { loadArtFragment } from './fragments';
import type { Person } from './resolve-person';
import { applyTransform } from './svg';

const NECK_PIVOT = '0 24';
/** Shifts and narrows the facial features, which turns the face three quarters towards +x. */
const SIDE_FACE_TRANSFORM = 'translate(6.5 0) scale(0.83 1)';

function applyViewTransform({ view }: Person, markup: string): string {
  return view === 'side' ? applyTransform(SIDE_FACE_TRANSFORM, markup) : markup;
}

function applyHeadTransform({ skeleton, tilt }: Person, markup: string): string {
  const { headOffsetY, headScale } = skeleton;
  return applyTransform(
    `rotate(${tilt} ${NECK_PIVOT}) translate(0 ${headOffsetY}) scale(${headScale})`,
    markup,
  );
}

/** Draws the hair that lies behind the head and the shoulders. */
export function drawBackHair(person: Person): string {
  return applyHeadTransform(person, loadArtFragment('people/hair', `${person.hair}-back`));
}

/** Draws the head. `attachedMarkup` is drawn last and follows the head's tilt and scale. */
export function drawHead(person: Person, attachedMarkup: string): string {
  const { view, hair, hasVisibleEars, face } = person;
  const features = [
    loadArtFragment('people/head', 'nose-and-cheeks'),
    loadArtFragment('people/eyes', face.eyes),
    loadArtFragment('people/brows', face.brows),
    loadArtFragment('people/mouths', face.mouth),
  ];
  const overlays = face.overlays.map((name) => loadArtFragment('people/overlays', name));
  const parts = [
    hasVisibleEars && view === 'front' ? loadArtFragment('people/head', 'ears') : '',
    loadArtFragment('people/head', 'face'),
    face.tint ? loadArtFragment('people/tints', face.tint) : '',
    applyViewTransform(person, features.join('')),
    loadArtFragment('people/hair', `${hair}-${view}`),
    hasVisibleEars && view === 'side' ? loadArtFragment('people/head', 'side-ear') : '',
    applyViewTransform(person, overlays.join('')),
    attachedMarkup,
  ];
  return applyHeadTransform(person, parts.join(''));
}
