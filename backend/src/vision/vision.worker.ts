// The model process. It is given one task at a time, and loads each model when first needed.
import { ANALYSIS_LONG_EDGE } from '@event-photo-sales/contract';
import sharp from 'sharp';
import { analyse } from './engine/analyse';
import { toBox } from './engine/area';
import { findBibs } from './engine/bib-finder';
import { findBystanders } from './engine/bystanders';
import type { Person } from './engine/people-finder';
import { openPicture, type Picture } from './engine/picture';
import { packDescriptor } from './face-descriptor';
import type { TaskReply, TaskRequest, TaskResults } from './vision-tasks';

const READING_EDGE = 2048;

sharp.cache(false);
sharp.concurrency(1);

function lazy<T>(load: () => Promise<T>): () => Promise<T> {
  let loaded: Promise<T> | undefined;
  return () => (loaded ??= load());
}

const textReader = lazy(async () =>
  (await import('./engine/text-reader')).TextReader.load(),
);
const peopleFinder = lazy(async () =>
  (await import('./engine/people-finder')).PeopleFinder.load(),
);
const faceReader = lazy(async () =>
  (await import('./engine/face-reader')).FaceReader.load(),
);

const bibsIn = async (picture: Picture, people: Person[]) =>
  findBibs(await textReader(), picture, people);
const peopleIn = async (picture: Picture) =>
  (await peopleFinder()).findAll(picture);

const TASKS: {
  [Task in keyof TaskResults]: (picture: Picture) => Promise<TaskResults[Task]>;
} = {
  bibs: async (picture) =>
    bibsIn(picture, await (await peopleFinder()).findNearAndFar(picture)),
  async analysis(picture) {
    const people = await peopleIn(picture);
    const bibs = await bibsIn(picture, people);
    const others = await findBystanders(await peopleFinder(), picture, people);
    return analyse(picture, people, bibs, others);
  },
  async faces(picture) {
    const faces = await (
      await faceReader()
    ).read(picture, await peopleIn(picture));
    return faces.map(({ area, descriptor }) => ({
      box: toBox(area, picture),
      descriptor: packDescriptor(descriptor).toString('base64'),
    }));
  },
};

async function answer({ task, path }: TaskRequest): Promise<TaskReply> {
  let picture: Picture | undefined;
  try {
    const edge = task === 'analysis' ? ANALYSIS_LONG_EDGE : READING_EDGE;
    picture = await openPicture(path, edge);
    return { result: await TASKS[task](picture) };
  } catch (error) {
    return { error: String(error), undecodable: !picture };
  }
}

process.on(
  'message',
  (request: TaskRequest) =>
    void answer(request).then((reply) => process.send!(reply)),
);
process.on('disconnect', () => process.exit());
