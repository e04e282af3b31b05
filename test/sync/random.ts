import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;

/** A Lehmer generator with the contract of Math.random. */
export function createSeededRandom(seed: number) {
  const hash = createHash('sha256').update(String(seed)).digest();
  let state = (hash.readUInt32BE() % (MODULUS - 1)) + 1;
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}

export function drawBoolean(probability: number) {
  return Math.random() < probability;
}
