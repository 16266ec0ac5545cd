import { z } from 'zod';

export const hexColourSchema = z.string().regex(/^#[0-9a-f]{6}$/i, 'Expected a #RRGGBB colour');
export const pointSchema = z.tuple([z.number(), z.number()]);

export const armSchema = z.strictObject({
  elbow: pointSchema,
  wrist: pointSchema,
  hand: z.string().default('fist'),
  angle: z.number().optional(),
  handScale: z.number().positive().default(1),
  flipHand: z.boolean().default(false),
  forearmOnly: z.boolean().default(false),
  behindBody: z.boolean().default(false),
});

const legSchema = z.strictObject({
  knee: pointSchema,
  ankle: pointSchema,
  angle: z.number().default(0),
  flipFoot: z.boolean().default(false),
});

export const legPoseSchema = z.strictObject({ left: legSchema, right: legSchema });

export const faceSchema = z.strictObject({
  eyes: z.string(),
  brows: z.string(),
  mouth: z.string(),
  tint: z.string().optional(),
  overlays: z.array(z.string()).optional(),
});

export const clothingSchema = z.strictObject({
  top: z.string(),
  topColour: hexColourSchema,
  sleeves: z.enum(['none', 'short', 'long']),
  bottom: z.enum(['shorts', 'trousers', 'skirt']),
  bottomColour: hexColourSchema,
  feet: z.string(),
  shoeColour: hexColourSchema,
});

/** The fields that a named whole-body pose sets and that a person layer overrides. */
export const poseSchema = z.strictObject({
  view: z.enum(['front', 'side']).optional(),
  leftArm: z.union([z.string(), armSchema]).optional(),
  rightArm: z.union([z.string(), armSchema]).optional(),
  legPose: z.union([z.string(), legPoseSchema]).optional(),
  tilt: z.number().optional(),
  lean: z.number().optional(),
});

export const personOptionsSchema = poseSchema.extend({
  pose: z.string().optional(),
  expression: z.string().optional(),
  face: faceSchema.partial().optional(),
  hair: z.string().optional(),
  clothing: clothingSchema.partial().optional(),
  armsOnly: z.boolean().optional(),
  headOnly: z.boolean().optional(),
});

export type Arm = z.infer<typeof armSchema>;
export type Leg = z.infer<typeof legSchema>;
export type LegPose = z.infer<typeof legPoseSchema>;
export type Face = z.infer<typeof faceSchema>;
export type Clothing = z.infer<typeof clothingSchema>;
export type PersonOptions = z.infer<typeof personOptionsSchema>;
