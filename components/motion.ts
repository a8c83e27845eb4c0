import { FadeIn, LinearTransition, useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 200;

interface Motion {
  /** True when the system asks for reduced motion. The animations are then undefined. */
  isReduced: boolean;
  /** For content that appears in place: a dialog, a new status. */
  fadeIn?: FadeIn;
  /** For rows that move when another is added or removed. */
  layoutTransition?: LinearTransition;
}

const FULL_MOTION: Motion = {
  isReduced: false,
  fadeIn: FadeIn.duration(DURATION_MS),
  layoutTransition: LinearTransition.duration(DURATION_MS),
};
const REDUCED_MOTION: Motion = { isReduced: true };

export function useMotion(): Motion {
  return useReducedMotion() ? REDUCED_MOTION : FULL_MOTION;
}
