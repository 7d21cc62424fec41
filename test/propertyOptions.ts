/** A fixed seed makes every property test reproducible. */
export const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 300 };
