/** Steps to a unit, so that each of a descriptor's 128 numbers fits a byte. */
const STEPS = 200;

/** dlib's own limit is 0.6, at which strangers in caps and sunglasses match. */
export const SAME_FACE = 0.43;

export const packDescriptor = (descriptor: Float32Array): Buffer =>
  Buffer.from(
    Uint8ClampedArray.from(descriptor, (value) => value * STEPS + 128),
  );

export function faceDistance(a: Uint8Array, b: Uint8Array): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++)
    sum += (a[index]! - b[index]!) ** 2;
  return Math.sqrt(sum) / STEPS;
}
