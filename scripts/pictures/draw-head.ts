import { loadArtFragment } from './fragments';
import type { Person } from './resolve-person';
import { applyTransform } from './svg';

const NECK_PIVOT = '0 24';
/** Shifts and narrows the facial features, which turns the face three quarters towards +x. */
const SIDE_FACE_TRANSFORM = 'translate(8 0) scale(0.86 1)';

function turnFeatures({ view }: Person, markup: string): string {
  return view === 'side' ? applyTransform(SIDE_FACE_TRANSFORM, markup) : markup;
}

/** Draws the head. `attachedMarkup` is drawn last and follows the head's tilt and scale. */
export function drawHead(person: Person, attachedMarkup: string): string {
  const { skeleton, view, hair, hasVisibleEars, face, tilt } = person;
  const features = [
    loadArtFragment('people/head', 'nose-and-cheeks'),
    loadArtFragment('people/eyes', face.eyes),
    loadArtFragment('people/brows', face.brows),
    loadArtFragment('people/mouths', face.mouth),
  ];
  const overlays = face.overlays.map((name) => loadArtFragment('people/overlays', name));
  const parts = [
    loadArtFragment('people/hair', `${hair}-back`),
    hasVisibleEars && view === 'front' ? loadArtFragment('people/head', 'ears') : '',
    loadArtFragment('people/head', 'face'),
    turnFeatures(person, features.join('')),
    loadArtFragment('people/hair', `${hair}-${view}`),
    hasVisibleEars && view === 'side' ? loadArtFragment('people/head', 'side-ear') : '',
    turnFeatures(person, overlays.join('')),
    attachedMarkup,
  ];
  return applyTransform(
    `rotate(${tilt} ${NECK_PIVOT}) translate(0 ${skeleton.headOffsetY}) scale(${skeleton.headScale})`,
    parts.join(''),
  );
}
