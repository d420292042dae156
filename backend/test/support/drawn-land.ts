// A made-up landscape, as a map, an aerial photo and heights. Places are Web Mercator metres.
import sharp from 'sharp';

const SIDE = 256;

export const heightAt = (east, north) =>
  1100 +
  520 * Math.sin(east / 2300) * Math.cos(north / 2900) +
  260 * Math.sin(east / 1100 + north / 1500) +
  70 * Math.cos(east / 370) * Math.sin(north / 430);

function samples([west, south, east, north], read) {
  return Array.from({ length: SIDE * SIDE }, (_, index) =>
    read(
      west + (((index % SIDE) + 0.5) / SIDE) * (east - west),
      north - ((Math.floor(index / SIDE) + 0.5) / SIDE) * (north - south),
    ),
  );
}

const picture = (colors) =>
  sharp(Buffer.from(colors.flat()), {
    raw: { width: SIDE, height: SIDE, channels: 3 },
  });

export const drawHeights = (box, read = heightAt) =>
  Buffer.from(Float32Array.from(samples(box, read)).buffer);

export function drawMap(box) {
  const pixel = (box[2] - box[0]) / SIDE;
  const band = (east, north) => Math.floor(heightAt(east, north) / 100);
  const color = (east, north) => {
    const here = band(east, north);
    if (here < 5) return [170, 210, 235];
    if (here !== band(east + pixel, north + pixel)) return [205, 170, 125];
    return here < 11 ? [205, 228, 185] : [246, 242, 228];
  };
  return picture(samples(box, color)).png().toBuffer();
}

export function drawAerial(box) {
  const color = (east, north) => {
    const height = heightAt(east, north);
    const grain = 8 * Math.sin(east / 31) * Math.sin(north / 23);
    if (height < 500) return [40, 85, 110];
    const ground =
      height < 1100
        ? [52, 92, 48]
        : height < 1600
          ? [104, 130, 66]
          : [150, 144, 134];
    return ground.map((channel) => channel + grain);
  };
  return picture(samples(box, color)).jpeg().toBuffer();
}
