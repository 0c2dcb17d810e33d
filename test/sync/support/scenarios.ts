import fc from 'fast-check';

export const TAG_SETS = [[], ['design'], ['sales'], ['design', 'sales']];

export function pickItem(items, value) {
  return items[value % items.length];
}

/** Lists of pairs of a key of `steps` and a random natural number. */
export function createStepsArbitrary(steps) {
  return fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(10_000)), {
    maxLength: 120,
    size: 'max',
  });
}
