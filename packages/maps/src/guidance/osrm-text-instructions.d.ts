/** The package ships no types. These are the parts of it that are used. */
declare module 'osrm-text-instructions' {
  export interface Step {
    maneuver: { type: string; modifier?: string; exit?: number; bearing_after?: number };
    mode?: string;
    driving_side?: string;
    name: string;
    ref: string;
    destinations?: string;
    exits?: string;
  }

  export default function createCompiler(version: 'v5'): {
    compile(language: 'en', step: Step): string;
  };
}
