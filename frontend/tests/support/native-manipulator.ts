// The native half of expo-image-manipulator, with the harsher platform's way for each step.
import sharp from 'sharp';
import { phone, read, toCache } from './upload-phone';

const toPixels = (image) => image.raw().toBuffer({ resolveWithObject: true });
const fromPixels = ({ data, info }) => sharp(data, { raw: info });

/** Android's `createScaledBitmap`: four source pixels for each, however much it shrinks. */
function scaleBilinearly({ data, info }, { width, height }) {
  const { channels } = info;
  const samples = (from, to) =>
    Array.from({ length: to }, (_, index) => {
      const at = Math.max(0, ((index + 0.5) * from) / to - 0.5);
      return [Math.floor(at), Math.min(from - 1, Math.ceil(at)), at % 1];
    });
  const columns = samples(info.width, width);
  const scaled = Buffer.alloc(width * height * channels);
  const value = (x, y, channel) =>
    data[(y * info.width + x) * channels + channel];
  const mix = (a, b, share) => a + (b - a) * share;
  let at = 0;
  for (const [top, bottom, down] of samples(info.height, height))
    for (const [left, right, across] of columns)
      for (let c = 0; c < channels; c++)
        scaled[at++] =
          0.5 +
          mix(
            mix(value(left, top, c), value(right, top, c), across),
            mix(value(left, bottom, c), value(right, bottom, c), across),
            down,
          );
  return { data: scaled, info: { width, height, channels } };
}

function manipulate(source) {
  let work = Promise.resolve().then(
    () => source.pixels ?? toPixels(sharp(read(source)).autoOrient()),
  );
  const then = (step) => void (work = work.then(step));
  return {
    rotate: (degrees) =>
      then((pixels) => {
        phone.rotated.push(pixels.info.width * pixels.info.height);
        return toPixels(fromPixels(pixels).rotate(degrees));
      }),
    crop: ({ originX: left, originY: top, width, height }) =>
      then((pixels) =>
        toPixels(fromPixels(pixels).extract({ left, top, width, height })),
      ),
    resize: (size) => then((pixels) => scaleBilinearly(pixels, size)),
    release() {},
    async renderAsync() {
      const pixels = await work;
      const open = phone.openImages;
      open.most = Math.max(open.most, ++open.now);
      return {
        ...pixels.info,
        pixels,
        release: () => open.now--,
        saveAsync: async ({ format, compress }) => ({
          uri: toCache(
            'ImageManipulator',
            await fromPixels(pixels)
              .toFormat(format, { quality: Math.trunc(100 * compress) })
              .toBuffer(),
          ),
        }),
      };
    },
  };
}

export default { manipulate };
