// An ICC version 2 profile, built from the published figures of Adobe RGB (1998).

type Xyz = [number, number, number];

const D50: Xyz = [0.9642, 1, 0.82491];
/** The primaries, adapted to D50. */
const RED: Xyz = [0.60974, 0.31111, 0.01947];
const GREEN: Xyz = [0.20528, 0.62567, 0.06087];
const BLUE: Xyz = [0.14919, 0.06322, 0.74457];
/** 2.2, in 256ths. */
const GAMMA = 563;
const HEADER_LENGTH = 128;

const ascii = (text: string) => [...text].map((letter) => letter.charCodeAt(0));
const zeros = (length: number) => Array<number>(length).fill(0);
const uint16 = (value: number) => [(value >> 8) & 0xff, value & 0xff];
const uint32 = (value: number) => [...uint16(value >> 16), ...uint16(value)];
const fixed = (xyz: Xyz) =>
  xyz.flatMap((value) => uint32(Math.round(value * 2 ** 16)));

/** A tag's data, padded to four bytes. */
const typed = (type: string, ...parts: number[][]) => {
  const bytes = [...ascii(type), ...zeros(4), ...parts.flat()];
  return [...bytes, ...zeros(-bytes.length & 3)];
};

function profile(): number[] {
  const name = ascii('Compatible with Adobe RGB (1998)\0');
  const curve = typed('curv', uint32(1), uint16(GAMMA));
  const tags = Object.entries({
    // Then the Unicode and Macintosh names, both empty.
    desc: typed('desc', uint32(name.length), name, zeros(78)),
    cprt: typed('text', ascii('No copyright\0')),
    wtpt: typed('XYZ ', fixed(D50)),
    rXYZ: typed('XYZ ', fixed(RED)),
    gXYZ: typed('XYZ ', fixed(GREEN)),
    bXYZ: typed('XYZ ', fixed(BLUE)),
    rTRC: curve,
    gTRC: curve,
    bTRC: curve,
  });
  let length = HEADER_LENGTH + 4 + 12 * tags.length;
  const table = tags.flatMap(([signature, data]) => {
    const offset = length;
    length += data.length;
    return [...ascii(signature), ...uint32(offset), ...uint32(data.length)];
  });
  return [
    uint32(length),
    zeros(4),
    uint32(0x02100000),
    ascii('mntrRGB XYZ '),
    [2000, 1, 1, 0, 0, 0].flatMap(uint16),
    ascii('acsp'),
    zeros(28),
    fixed(D50),
    zeros(48),
    uint32(tags.length),
    table,
    ...tags.map(([, data]) => data),
  ].flat();
}

export const ADOBE_RGB_PROFILE = Uint8Array.from(profile());
