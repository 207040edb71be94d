import { Illustration } from './Illustration';
import { contributionScenes } from './scenes/contribution';
import { emptyScenes } from './scenes/empty';
import { errorScenes } from './scenes/errors';
import { onboardingScenes } from './scenes/onboarding';

const viewBoxSize = 200;
const drawings = { ...onboardingScenes, ...emptyScenes, ...errorScenes, ...contributionScenes };

export type SceneName = keyof typeof drawings;

/** The illustration of an onboarding step, an empty state or an error state; drawn for 140 to 240 pt. */
export function SceneArt({ name, size }: { name: SceneName; size: number }) {
  return <Illustration shapes={drawings[name]} viewBoxSize={viewBoxSize} size={size} />;
}
