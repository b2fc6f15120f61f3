/** Returns a whole number from `min` to `max`, both included. */
export type RandomInteger = (min: number, max: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` always gives the same sequence. */
export function createRandomInteger(seed: number): RandomInteger {
  let state = (((seed % MODULUS) * MULTIPLIER) % (MODULUS - 1)) + 1;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  };
}
