import fc from 'fast-check';
import sql from 'sql-template-tag';
import { PhotoTagsService } from '../src/photos/photo-tags.service';
import { BibReadingService } from '../src/vision/bib-reading.service';
import { ok } from './support/clients';
import { useApi } from './support/test-api';
import { putStartList } from './support/vision';

jest.setTimeout(180_000);

const api = useApi();

const BIBS = [101, 102, 103, 104, 105];
const someBibs = fc.shuffledSubarray(BIBS);
const aBib = fc.constantFrom(...BIBS);
const someReads = fc.array(
  fc.record({
    digits: aBib.map(String),
    confidence: fc.constantFrom(0.2, 0.45, 0.9),
  }),
  { maxLength: 6 },
);
const aStep = fc.oneof(
  fc.record({ list: someBibs }),
  fc.record({ reads: someReads }),
  fc.record({ claim: aBib }),
  fc.record({ remove: aBib }),
  fc.record({ whole: someBibs }),
);

/** The rule, as the docs word it. */
const expectedBibs = ({ list, reads = [], sent, said }) =>
  BIBS.filter((bib) => {
    const read = reads.some(
      ({ digits, confidence }) =>
        Number(digits) === bib &&
        (list.length
          ? list.includes(bib) && confidence >= 0.4
          : confidence >= 0.55),
    );
    return said[bib] ?? (read || sent.includes(bib));
  });

/** A photo that waits for reads which the test will give, with its steps and a model of it. */
async function playOn(race, sent) {
  const { app, eventId, userId } = race;
  const id = await api.website.photo(eventId, userId, { bibs: sent.join() });
  await api.db.run(sql`insert into unread_photos values (${id})`);
  const model = { list: [], reads: undefined, sent, said: {} };
  const take = ({ list, reads, claim, remove, whole }) => {
    if (list) return putStartList(api, eventId, (model.list = list));
    if (reads) {
      model.reads ??= reads;
      return api.get(BibReadingService).publish(id, reads);
    }
    if (claim) {
      model.said[claim] = true;
      return api.get(PhotoTagsService).add([id], claim);
    }
    if (remove) {
      model.said[remove] = false;
      return ok(app.patch(`/photos/${id}/bibs`, { remove: [remove] }));
    }
    const shown = expectedBibs(model);
    for (const bib of BIBS)
      if (shown.includes(bib) !== whole.includes(bib))
        model.said[bib] = whole.includes(bib);
    return ok(app.put(`/photos/${id}/bibs`, { bibs: whole }));
  };
  const check = async () => {
    const photo = await ok(app.get(`/photos/${id}`));
    expect(photo.bibs.toSorted()).toEqual(expectedBibs(model));
    return photo;
  };
  return { take, check };
}

async function forAll(arbitraries, play) {
  const { app, userId } = await api.race();
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(BIBS, { maxLength: 1 }),
      ...arbitraries,
      async (sent, ...drawn) => {
        const eventId = await api.website.event({ [userId]: 'organizer' });
        await play(await playOn({ app, userId, eventId }, sent), ...drawn);
      },
    ),
    { numRuns: 30 },
  );
}

test('after each step of any order, a photo has the bibs and the source that the rule gives', () =>
  forAll(
    [fc.array(aStep, { minLength: 4 })],
    async ({ take, check }, steps) => {
      let before = await check();
      let byHand = false;
      for (const step of steps) {
        await take(step);
        const photo = await check();
        if (!step.list && !step.reads)
          byHand ||= photo.bibs.join() !== before.bibs.join();
        expect(photo.tagSource).toBe(
          byHand ? 'hand' : photo.bibs.length ? 'ai' : null,
        );
        before = photo;
      }
    },
  ));

test('a list, a reading and a claim at the same moment lose nothing', () =>
  forAll(
    [someBibs, someBibs, someReads, aBib, fc.nat(20)],
    async ({ take, check }, first, list, reads, claim, delay) => {
      await take({ list: first });
      await Promise.all([
        take({ list }),
        ...[{ reads }, { claim }].map(async (step) => {
          await new Promise((resolve) => setTimeout(resolve, delay));
          await take(step);
        }),
      ]);
      await check();
    },
  ));
