// The build rewrites the models for speed. They must still give what the published ones give.
import './support/host-arrays';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { setBackend, tensor4d } from '@tensorflow/tfjs-core';
import { InferenceSession } from 'onnxruntime-node';
import sharp from 'sharp';
import { published } from '../models/write-onnx-models';
import { CENTRED, loadModel, toPlanes } from '../src/vision/engine/onnx-model';
import { PeopleFinder } from '../src/vision/engine/people-finder';
import { cut, openPicture, scaled } from '../src/vision/engine/picture';
import { CELL_PIXELS, posesIn } from '../src/vision/engine/poses';
import { bibPhoto } from './support/bib-photo';
import { groupPhoto } from './support/vision';

const photo = async () =>
  scaled(await openPicture(await bibPhoto([412, 7031]), 2048), 640);

const widestGap = (ours, theirs) => {
  expect(ours.length).toBe(theirs.length);
  return theirs.reduce(
    (gap, value, at) => Math.max(gap, Math.abs(value - ours[at])),
    0,
  );
};

test.each([
  ['detector', photo],
  [
    'recognizer',
    async () =>
      cut(
        await photo(),
        { x: 320, y: 240, width: 400, height: 100, angle: 0 },
        192,
        48,
      ),
  ],
])('the text %s gives the published results', async (name, input) => {
  const picture = await input();
  const original = await InferenceSession.create(published[name](), {
    logSeverityLevel: 3,
  });
  const [{ data }] = Object.values(
    await original.run({ x: toPlanes(picture, CENTRED) }),
  );
  const [ours] = Object.values(
    await (
      await loadModel(`text-${name}`, CENTRED)
    )(picture),
  );
  expect(data.some((likelihood) => likelihood > 0.5)).toBe(true);
  expect(widestGap(ours, data)).toBeLessThan(0.002);
});

test('people are found where the published MoveNet finds them', async () => {
  const picture = await scaled(
    await openPicture(await groupPhoto(), 2048),
    256,
  );
  const { data, width, height } = picture;
  await setBackend('wasm');
  const [rows] = loadGraphModelSync([...published.movenet()])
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
