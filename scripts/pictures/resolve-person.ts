import type { Arm, Clothing, Face, LegPose, PersonOptions } from './person-schema';
import { getEntry, rig, type Skeleton } from './rig';

/** A person with every name resolved and every default applied. */
export interface Person {
  skeleton: Skeleton;
  view: 'front' | 'side';
  hair: string;
  hasVisibleEars: boolean;
  face: Face & { overlays: string[] };
  clothing: Clothing;
  leftArm: Arm | undefined;
  rightArm: Arm | undefined;
  legPose: LegPose | undefined;
  tilt: number;
  lean: number;
}

/** Resolves a limb pose. A skeleton inherits each child pose that it does not define. */
function resolveLimbPose<Pose>(
  pose: string | Pose,
  posesBySkeleton: Record<string, Record<string, Pose>>,
  skeletonName: string,
  label: string,
): Pose | undefined {
  if (pose === 'none') return undefined;
  if (typeof pose !== 'string') return pose;
  return getEntry({ ...posesBySkeleton.child, ...posesBySkeleton[skeletonName] }, pose, label);
}

export function resolvePerson(roleName: string, options: PersonOptions): Person {
  const role = getEntry(rig.roles, roleName, 'person');
  const namedPose = options.pose ? getEntry(rig.poses, options.pose, 'pose') : {};
  const pose = { ...namedPose, ...options };
  const { view = 'front', tilt = 0, lean = 0 } = pose;
  const defaultArm = view === 'side' ? 'sideDown' : 'down';
  const defaultLegs = view === 'side' ? 'sideStanding' : 'standing';
  const { leftArm = defaultArm, rightArm = defaultArm, legPose = defaultLegs } = pose;
  const expression = getEntry(rig.expressions, options.expression ?? 'calm', 'expression');
  const face = { ...expression, ...options.face };
  const skeleton = getEntry(rig.skeletons, role.skeleton, 'skeleton');
  const top = view === 'side' ? skeleton.sideTop : role.clothing.top;

  return {
    skeleton,
    view,
    hair: options.hair ?? role.hair,
    hasVisibleEars: role.hasVisibleEars,
    face: { ...face, overlays: [...role.overlays, ...(face.overlays ?? [])] },
    clothing: { ...role.clothing, top, ...options.clothing },
    leftArm: resolveLimbPose(leftArm, rig.armPoses, role.skeleton, 'arm pose'),
    rightArm: resolveLimbPose(rightArm, rig.armPoses, role.skeleton, 'arm pose'),
    legPose: resolveLimbPose(legPose, rig.legPoses, role.skeleton, 'leg pose'),
    tilt,
    lean,
  };
}
