/** Returns a pseudorandom number in [0, 1) that depends only on the integers `seed` and `index`. */
export function getNoise(seed: number, index: number): number {
  // The 32-bit finalizer of MurmurHash3.
  let hash = Math.imul(seed + 1, 0x9e3779b1) ^ index;
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns a generator of reproducible numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  let index = 0;
  return () => getNoise(seed, index++);
}
