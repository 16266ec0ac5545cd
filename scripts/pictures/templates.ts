import { darkenColour } from './colours';
import type { Composition, Layer, PersonLayer, SubjectTemplate } from './composition-schema';
import { CANVAS_CENTRE } from './svg';

/** Positions the subject in the template's slot. The composition's `scale` multiplies `slot.scale`. */
function createSubjectLayer(
  composition: SubjectTemplate,
  slot: { x: number; y: number; scale: number },
): Layer {
  const { source, layers = [], recolor, rotate, flip, opacity, scale = 1 } = composition;
  const { x = slot.x, y = slot.y } = composition;
  const transform = { x, y, scale: slot.scale * scale, rotate, flip, opacity };
  return source ? { ...transform, source, recolor } : { ...transform, source: 'group', layers };
}

function createPersonLayer(role: string, options: Omit<PersonLayer, 'source'>): PersonLayer {
  return { source: `person:${role}`, ...options };
}

function createThingLayers(composition: SubjectTemplate): Layer[] {
  return [createSubjectLayer(composition, { x: CANVAS_CENTRE, y: CANVAS_CENTRE, scale: 0.9 })];
}

function createSeeingLayers(composition: SubjectTemplate): Layer[] {
  const { person = 'boy', expression = 'looking' } = composition;
  return [
    createSubjectLayer(composition, { x: 81, y: 46, scale: 0.68 }),
    createPersonLayer(person, {
      x: 31,
      y: 96,
      scale: 0.56,
      expression,
      rightArm: 'pointUp',
      tilt: -8,
    }),
  ];
}

function createHearingLayers(composition: SubjectTemplate): Layer[] {
  const { person = 'boy', expression = 'listening' } = composition;
  return [
    createSubjectLayer(composition, { x: 44, y: 46, scale: 0.65 }),
    { source: 'mark:sound', x: 99, y: 53, scale: 0.26, rotate: 48 },
    createPersonLayer(person, {
      x: 101,
      y: 98,
      scale: 0.54,
      expression,
      rightArm: 'cupEar',
      flip: true,
    }),
  ];
}

function createColourLayers(colour: string): Layer[] {
  const recolor = {
    '#E5252A': colour,
    '#CE2126': darkenColour(colour, 0.08),
    '#B71E22': darkenColour(colour, 0.22),
  };
  return [{ source: 'mark:paint-blob', scale: 0.94, recolor }];
}

/** Returns the layers of `composition`, expanding its template if it has one. */
export function expandTemplate(composition: Composition): Layer[] {
  switch (composition.template) {
    case undefined:
      return composition.layers;
    case 'thing':
      return createThingLayers(composition);
    case 'seeing':
      return createSeeingLayers(composition);
    case 'hearing':
      return createHearingLayers(composition);
    case 'colour':
      return createColourLayers(composition.colour);
  }
}
