import requestDeciders from '../src/database/migrations/014-request-deciders';
import { ok } from './support/clients';
import { PACK, useRequestApi } from './support/request-api';

const { api, race, mailsTo, hookAbout } = useRequestApi();

let serial = 0;

/** Bib 412 asks for the missed photo in their pack, and has bought nothing yet. */
async function asked(fields = {}) {
  const made = await race();
  const { eventId, photoId } = made;
  const email = `asker${++serial}@example.com`;
  const id = await made.claim({ kind: 'add_to_pack', email, ...fields });
  return {
    ...made,
    id,
    mails: () => mailsTo(email),
    pack: (more = {}) =>
      api.website.order(eventId, [photoId], { ...PACK, ...more }),
    topup: (more = {}) =>
      api.website.order(eventId, [], { requestIds: [id], ...more }),
  };
}

describe('approving add_to_pack', () => {
  test.each([
    ['en', 'among the photos of bib 412', 'you can buy it', 'added to'],
    ['fr', 'parmi les photos du dossard 412', 'l’acheter', 'ajoutée'],
  ])(
    'with nothing bought gives the bib, sells nothing, and says so in %s',
    async (locale, tagged, unsold, untrue) => {
      const { id, approve, missed, mails } = await asked({ locale });
      const facts = { outcome: 'tagged', packOrderId: null };
      const reply = await ok(approve(id));
      expect(await missed()).toMatchObject({ bibs: [412], sold: false });
      expect(reply).toMatchObject(facts);
      expect((await hookAbout(id)).data).toMatchObject(facts);
      const [mail] = await mails();
      expect(mail).toContain(tagged);
      expect(mail).toContain(unsold);
      expect(mail).not.toContain(untrue);
    },
  );

  test('with a top-up and no pack sells the photo, and speaks of no pack', async () => {
    const { id, approve, missed, mails, topup } = await asked();
    await topup();
    expect((await ok(approve(id))).outcome).toBe('sold');
    expect(await missed()).toMatchObject({ bibs: [412], sold: true });
    const [mail] = await mails();
    expect(mail).toContain('is now yours');
    expect(mail).not.toContain('pack');
  });

  test('after the pack and the top-up were refunded sells nothing', async () => {
    const { id, approve, missed, pack, topup } = await asked();
    await api.website.refund(await pack(), '20.62');
    await api.website.refund(await topup(), '25.00');
    expect((await ok(approve(id))).outcome).toBe('tagged');
    expect((await missed()).sold).toBe(false);
  });
});

describe('a payment that comes after the approval', () => {
  test.each([
    ['pack', 'added_to_pack', 'added to your pack'],
    ['topup', 'sold', 'is now yours'],
  ])('a %s completes it, once', async (type, outcome, words) => {
    const made = await asked();
    const { id, approve, read, missed, mails } = made;
    await ok(approve(id));
    const orderId = await made[type]();
    await made[type]();
    const facts = { outcome, packOrderId: type === 'pack' ? orderId : null };
    expect(await read(id)).toMatchObject(facts);
    expect((await missed()).sold).toBe(true);
    expect((await hookAbout(id, 'request.paid')).data).toMatchObject(facts);
    expect(await mails()).toEqual([
      expect.stringContaining('you can buy it'),
      expect.stringContaining(words),
    ]);
  });

  test("sells nothing if it is another runner's, or refused, or the request was no approved add_to_pack", async () => {
    const { id, eventId, approve, reject, claim, missed, pack } = await asked();
    await ok(approve(id));
    await pack({ bib: 7 });
    await api.website
      .put(
        '/website/orders/refused',
        api.website.orderBody(eventId, ['unknown'], PACK),
      )
      .expect((reply) => expect(reply.body.code).toBe('unknown_reference'));
    await ok(approve(await claim({ bib: 8 })));
    await ok(reject(await claim({ bib: 8, kind: 'add_to_pack' })));
    await pack({ bib: 8 });
    expect((await missed()).sold).toBe(false);
  });

  test('a pack leaves out a photo that has since lost the bib, or was deleted', async () => {
    const [corrected, deleted] = [await asked(), await asked()];
    for (const { id, approve } of [corrected, deleted]) await ok(approve(id));
    await ok(
      corrected.app.put(`/photos/${corrected.missedId}/bibs`, { bibs: [] }),
    );
    await ok(deleted.app.delete(`/photos/${deleted.missedId}`));
    for (const { pack, missed, mails } of [corrected, deleted]) {
      await pack();
      expect((await missed()).sold).toBe(false);
      expect(await mails()).toHaveLength(1);
    }
  });

  test('or at the same moment ends the same way', async () => {
    for (const type of ['pack', 'topup', 'pack', 'topup']) {
      const made = await asked();
      await Promise.all([ok(made.approve(made.id)), made[type]()]);
      expect((await made.missed()).sold).toBe(true);
      expect(await made.mails()).toContainEqual(
        expect.stringMatching(/added to your pack|is now yours/),
      );
    }
  });
});

test('approvals stored by 0.1.0 keep what their runners were told', async () => {
  const { id, approve, reject, claim, read, pack } = await asked();
  const kind = 'add_to_pack';
  const ids = [id, await claim({ kind, bib: 7 }), await claim()];
  await pack();
  for (const each of ids) await ok(approve(each));
  const rejected = await claim({ kind });
  await ok(reject(rejected));
  await api.db.execute(`
    alter table requests drop decided_by, drop decided_in_session, drop outcome, drop notices;
    ${requestDeciders}`);
  expect(await Promise.all([...ids, rejected].map(read))).toMatchObject(
    ['added_to_pack', 'sold', 'tagged', null].map((outcome) => ({
      outcome,
      decidedHere: false,
    })),
  );
});
