import path from 'node:path';
import { z } from 'zod';
import { readJsonFile } from '../support/json';
import { ART_DIRECTORY } from '../support/paths';
import {
  armSchema,
  clothingSchema,
  faceSchema,
  legPoseSchema,
  pointSchema,
  poseSchema,
} from './person-schema';

const skeletonSchema = z.strictObject({
  shoulder: pointSchema,
  hip: pointSchema,
  headScale: pointSchema,
  headOffsetY: z.number(),
  sideTop: z.string(),
});

const roleSchema = z.strictObject({
  skeleton: z.string(),
  hair: z.string(),
  hasVisibleEars: z.boolean().default(true),
  overlays: z.array(z.string()).default([]),
  clothing: clothingSchema,
});

export type Skeleton = z.infer<typeof skeletonSchema>;

function readTable<Entry>(fileName: string, entrySchema: z.ZodType<Entry>): Record<string, Entry> {
  const filePath = path.join(ART_DIRECTORY, 'people', fileName);
  return readJsonFile(filePath, z.record(z.string(), entrySchema));
}

/** The named values that a person layer can reference. Limb poses are keyed by skeleton first. */
export const rig = {
  skeletons: readTable('skeletons.json', skeletonSchema),
  roles: readTable('roles.json', roleSchema),
  expressions: readTable('expressions.json', faceSchema),
  poses: readTable('poses.json', poseSchema),
  armPoses: readTable('arm-poses.json', z.record(z.string(), armSchema)),
  legPoses: readTable('leg-poses.json', z.record(z.string(), legPoseSchema)),
};

/** Returns `table[name]`, or throws an error that lists the valid names. */
export function getEntry<Entry>(table: Record<string, Entry>, name: string, label: string): Entry {
  const entry = table[name];
  if (!entry) {
    throw new Error(`Unknown ${label} "${name}"; expected one of ${Object.keys(table).join(', ')}`);
  }
  return entry;
}
