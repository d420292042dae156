// The build converts MoveNet to ONNX. It must still give what the published model gives.
import './support/host-arrays';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { setBackend, tensor4d } from '@tensorflow/tfjs-core';
import sharp from 'sharp';
import { publishedMovenet } from '../models/write-onnx-models';
import { CENTRED, loadModel } from '../src/vision/engine/onnx-model';
import { PeopleFinder } from '../src/vision/engine/people-finder';
import { openPicture, scaled } from '../src/vision/engine/picture';
import { CELL_PIXELS, posesIn } from '../src/vision/engine/poses';
import { groupPhoto } from './support/vision';

const widestGap = (ours, theirs) => {
  expect(ours.length).toBe(theirs.length);
  return theirs.reduce(
    (gap, value, at) => Math.max(gap, Math.abs(value - ours[at])),
    0,
  );
};

test('people are found where the published MoveNet finds them', async () => {
  const picture = await scaled(
    await openPicture(await groupPhoto(), 2048),
    256,
  );
  const { data, width, height } = picture;
  await setBackend('wasm');
  const [rows] = loadGraphModelSync([...publishedMovenet()])
    .execute(tensor4d([...data], [1, height, width, 3], 'int32'))
    .arraySync();
  const theirs = rows.filter((row) => row.at(-1) >= 0.2);
  const maps = await (await loadModel('people', CENTRED))(picture);
  const place = (x, y) => [
    (y * CELL_PIXELS) / height,
    (x * CELL_PIXELS) / width,
  ];
  const ours = posesIn(maps, width / CELL_PIXELS, 6, 0.2).flatMap(
    ({ joints, box, score }) => [
      ...joints.flatMap((joint) => [...place(joint.x, joint.y), joint.score]),
      ...place(box.left, box.top),
      ...place(box.right, box.bottom),
      score,
    ],
  );
  expect(theirs.length).toBeGreaterThan(1);
  expect(widestGap(ours, theirs.flat())).toBeLessThan(0.005);
});

test('distant people are found in a large photo', async () => {
  const far = await sharp(await groupPhoto())
    .resize({ height: 260 })
    .toBuffer();
  const { width } = await sharp(far).metadata();
  const picture = await openPicture(
    await sharp(far)
      .extend({
        left: 900,
        right: 1148 - width,
        top: 600,
        bottom: 580,
        background: '#777',
      })
      .toBuffer(),
    2048,
  );
  const finder = await PeopleFinder.load();
  const near = await finder.find(picture);
  expect((await finder.findNearAndFar(picture)).length).toBeGreaterThan(
    near.length,
  );
});
