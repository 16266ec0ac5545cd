import { z } from 'zod';
import { hexColourSchema, personOptionsSchema } from './person-schema';

const transformSchema = z.strictObject({
  x: z.number().optional(),
  y: z.number().optional(),
  scale: z.number().positive().optional(),
  rotate: z.number().optional(),
  flip: z.boolean().optional(),
  opacity: z.number().min(0).max(1).optional(),
});

const artworkLayerSchema = transformSchema.extend({
  source: z
    .string()
    .regex(
      /^(noto|object|mark|brand):[a-z0-9-]+$/,
      'Expected noto:, object:, mark: or brand: and a name',
    ),
  recolor: z.record(z.string(), z.string()).optional(),
});

export type Transform = z.infer<typeof transformSchema>;
export type ArtworkLayer = z.infer<typeof artworkLayerSchema>;

interface GroupLayer extends Transform {
  source: 'group';
  layers: Layer[];
}

export interface PersonLayer extends Transform, z.infer<typeof personOptionsSchema> {
  source: `person:${string}`;
  backLayers?: Layer[];
  seatLayers?: Layer[];
  bodyLayers?: Layer[];
  headLayers?: Layer[];
  heldLayers?: Layer[];
  frontLayers?: Layer[];
}

export type Layer = ArtworkLayer | GroupLayer | PersonLayer;

export function isGroupLayer(layer: { source: string }): layer is GroupLayer {
  return layer.source === 'group';
}

export function isPersonLayer(layer: { source: string }): layer is PersonLayer {
  return layer.source.startsWith('person:');
}

function selectLayerSchema(layer: { source: string }): z.ZodType<Layer> {
  if (isGroupLayer(layer)) return groupLayerSchema;
  return isPersonLayer(layer) ? personLayerSchema : artworkLayerSchema;
}

// Selecting the schema by `source` reports the invalid field; z.union reports only "Invalid input".
const layersSchema: z.ZodType<Layer[]> = z.array(
  z.looseObject({ source: z.string() }).transform((layer, context) => {
    const result = selectLayerSchema(layer).safeParse(layer);
    if (result.success) return result.data;
    for (const { message, path } of result.error.issues) {
      context.addIssue({ code: 'custom', message, path });
    }
    return z.NEVER;
  }),
);

const groupLayerSchema = transformSchema.extend({
  source: z.literal('group'),
  layers: layersSchema,
});

const personLayerSchema = transformSchema.extend({
  ...personOptionsSchema.shape,
  source: z.templateLiteral(['person:', z.string()]),
  backLayers: layersSchema.optional(),
  seatLayers: layersSchema.optional(),
  bodyLayers: layersSchema.optional(),
  headLayers: layersSchema.optional(),
  heldLayers: layersSchema.optional(),
  frontLayers: layersSchema.optional(),
});

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');

/** The subject is either one `source` or several `layers`, drawn on a canvas of its own. */
const subjectTemplateSchema = artworkLayerSchema
  .partial({ source: true })
  .extend({
    id: idSchema,
    template: z.enum(['thing', 'seeing', 'hearing']),
    layers: layersSchema.optional(),
    person: z.string().optional(),
    expression: z.string().optional(),
  })
  .refine(
    ({ source, layers }) => (source === undefined) !== (layers === undefined),
    'Expected exactly one of "source" and "layers"',
  );

export const compositionSchema = z.discriminatedUnion('template', [
  z.strictObject({ id: idSchema, template: z.undefined().optional(), layers: layersSchema }),
  z.strictObject({ id: idSchema, template: z.literal('colour'), colour: hexColourSchema }),
  subjectTemplateSchema,
]);

export type SubjectTemplate = z.infer<typeof subjectTemplateSchema>;
export type Composition = z.infer<typeof compositionSchema>;
