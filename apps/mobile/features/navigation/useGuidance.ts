import type { Guidance } from '@driver-alert/core';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';

/** Guidance changes with each fix. Select what is shown, and only a change of that renders. */
export function useGuidance<Shown>(select: (guidance: Guidance) => Shown): Shown | null {
  return useStore(useAccount().drive.guidance, (guidance) => guidance && select(guidance));
}
