import { DAY_MS, DELETED_PHOTO_DAYS } from '@event-photo-sales/contract';
import { PhotoPurgeService } from '../src/photos/photo-purge.service';
import { ok } from './support/clients';
import { openLive } from './support/live-client';
import { PACK, useRequestApi } from './support/request-api';

const { api, race, mailsAbout, hookAbout } = useRequestApi();

describe('the pending list', () => {
  test("pages through the user's events, newest first, while requests come and go", async () => {
    const { app, userId, claim, approve } = await race();
    const other = await api.website.event({ [userId]: 'organizer' });
    const photoId = await api.website.photo(other, userId);
    await (await race()).claim();
    await claim({ state: 'resolved_by_staff' });
    const ids = [];
    for (let n = 10; n < 45; n++) {
      const id = `paged-${n}`;
      ids.unshift(
        await (n % 3
          ? claim({ id })
          : api.website.request(other, photoId, { id })),
      );
    }
    // The page ends among requests of the same instant.
    await api.db.execute(
      `update requests set created_at = '2020-01-01Z' where id between 'paged-10' and 'paged-20'`,
    );

    const first = await ok(app.get('/requests'));
    await claim();
    await ok(approve(ids[0]));
    await ok(approve(ids[29]));
    const second = await ok(
      app.get('/requests').query({ cursor: first.nextCursor }),
    );
    expect([...first.requests, ...second.requests].map(({ id }) => id)).toEqual(
      ids,
    );
    expect([
      first.pendingCount,
      second.pendingCount,
      second.nextCursor,
    ]).toEqual([35, 34, null]);
    expect((await app.get('/requests?cursor=next')).body).toMatchObject({
      code: 'invalid',
      message: expect.stringContaining('cursor'),
    });
  });

  test("a request comes with the bib's other photos in its own event, and no email", async () => {
    const { app, eventId, userId, photoId, missedId, claim, read } =
      await race();
    await race();
    await api.website.photo(eventId, userId, { bibs: '41' });
    await ok(app.delete(`/photos/${await api.website.photo(eventId, userId)}`));
    const id = await claim();
    const request = await read(id);
    expect(request).toMatchObject({
      id,
      eventId,
      photoId: missedId,
      photo: { id: missedId },
      bib: 412,
      kind: 'thats_me',
      state: 'pending',
      faceId: null,
      bibPhotos: [{ id: photoId }],
      bibPhotoCount: 1,
    });
    const replies = [
      request,
      await ok(app.get('/requests')),
      await ok(app.post(`/requests/${id}/approve`)),
    ];
    expect(JSON.stringify(replies)).not.toContain('@');
    expect((await read(id)).bibPhotoCount).toBe(1);
  });
});

describe('clues', () => {
  test('compare the email with the start list, whenever that comes', async () => {
    const { eventId, claim, read } = await race();
    const signs = async (id) => {
      const { clues, doubts } = await read(id);
      return [clues, doubts];
    };
    const own = await claim({ email: ' Runner@Example.com' });
    expect(await signs(own)).toEqual([[], []]);
    await ok(
      api.website.put(`/website/events/${eventId}/runners`, {
        runners: [
          { bib: 412, email: 'RUNNER@example.com' },
          { bib: 7, email: 'other@example.com' },
          { bib: 8 },
        ],
      }),
    );
    expect(await signs(own)).toEqual([['email_matches'], []]);
    expect(await signs(await claim({ bib: 7 }))).toEqual([
      [],
      ['email_differs'],
    ]);
    expect(await signs(await claim({ bib: 8 }))).toEqual([[], []]);
    expect(await signs(await claim({ bib: 9 }))).toEqual([[], ['bib_unknown']]);
  });

  test("count only this bib's pack in this event, until it is wholly refunded", async () => {
    const { eventId, photoId, claim, read } = await race();
    const elsewhere = await race();
    await api.website.order(elsewhere.eventId, [elsewhere.photoId], PACK);
    await api.website.order(eventId, [photoId], { bib: 412 });
    await api.website.order(eventId, [photoId], { ...PACK, bib: 7 });
    const id = await claim({ kind: 'add_to_pack' });
    expect(await read(id)).toMatchObject({ clues: [], doubts: ['no_pack'] });

    const pack = await api.website.order(eventId, [photoId], PACK);
    await api.website.order(eventId, [], { requestIds: [id] });
    await api.website.refund(pack, '20.00');
    expect(await read(id)).toMatchObject({
      clues: ['pack_bought', 'topup_paid'],
      doubts: [],
    });
    await api.website.refund(pack, '0.62');
    expect(await read(id)).toMatchObject({
      clues: ['topup_paid'],
      doubts: ['no_pack'],
    });
  });
});

describe('a decision', () => {
  test('acceptance check 6: approving makes it approved, tags the photo and takes it off the list', async () => {
    const { app, eventId, missedId, claim, approve, missed } = await race();
    const id = await claim({ email: 'six@example.com' });
    const live = await openLive(api.url, app.token);
    expect((await approve(id).expect(200)).body).toMatchObject({
      id,
      state: 'approved',
    });
    expect(await ok(app.get('/requests'))).toEqual({
      requests: [],
      pendingCount: 0,
      nextCursor: null,
    });
    expect(await missed()).toMatchObject({
      bibs: [412],
      tagSource: 'hand',
      sold: false,
    });
    expect((await live.until('change', id)).data.topic).toBe('request');
    live.close();
    expect(await hookAbout(id)).toMatchObject({
      type: 'request.approved',
      data: {
        eventId,
        photoId: missedId,
        bib: 412,
        kind: 'thats_me',
        packOrderId: null,
      },
    });
    expect(await mailsAbout('six@example.com')).toBe(1);
  });

  test('acceptance check 7: after the staff, it gets 409 and changes nothing', async () => {
    const { claim, read, approve, reject, missed } = await race();
    const email = 'seven@example.com';
    const id = await claim({ email });
    await claim({ id, email, state: 'resolved_by_staff' });
    for (const decide of [reject, approve])
      await decide(id).expect(409, {
        code: 'already_handled',
        message: 'Already handled',
      });
    expect((await read(id)).state).toBe('resolved_by_staff');
    expect([(await missed()).bibs, await mailsAbout(email)]).toEqual([[], 0]);
  });

  test('rejecting leaves the photo alone, and no call of the website changes that', async () => {
    const { claim, read, reject, missed } = await race();
    const kind = 'add_to_pack';
    const id = await claim({ kind });
    await ok(reject(id));
    await claim({ id, kind });
    await claim({ id, kind, state: 'resolved_by_staff' });
    expect((await read(id)).state).toBe('rejected');
    expect(await missed()).toMatchObject({ bibs: [], sold: false });
    expect((await hookAbout(id)).type).toBe('request.rejected');
  });

  test("adds a photo to the runner's pack and sells it, with no change to the money or to the website's order", async () => {
    const { app, eventId, photoId, missedId, claim, approve, missed } =
      await race();
    const pack = { ...PACK, createdAt: new Date().toISOString() };
    const orderId = await api.website.order(eventId, [photoId], pack);
    const before = await ok(app.get(`/orders/${orderId}`));
    const id = await claim({ kind: 'add_to_pack' });
    expect((await ok(approve(id))).packOrderId).toBe(orderId);
    await ok(approve(await claim({ kind: 'add_to_pack' })));

    expect(await missed()).toMatchObject({ bibs: [412], sold: true });
    await app.delete(`/photos/${missedId}`).expect(409);
    await api.website.order(eventId, [photoId], { ...pack, id: orderId });
    expect(await ok(app.get(`/orders/${orderId}`))).toMatchObject({
      net: '20.62',
      shares: before.shares,
      photoIds: [photoId, missedId],
    });
    expect((await hookAbout(id)).data.packOrderId).toBe(orderId);
  });

  test('is taken once when teammates and the staff decide together', async () => {
    const { claim, read, approve, reject, app } = await race();
    for (let bib = 1; bib <= 6; bib++) {
      const fields = {
        id: `contested-${bib}`,
        bib,
        email: `contested${bib}@example.com`,
      };
      const id = await claim(fields);
      const calls = [approve, reject, approve, reject].slice(bib % 2);
      const [, ...replies] = await Promise.all([
        bib > 3 && claim({ ...fields, state: 'resolved_by_staff' }),
        ...calls.map((decide) => decide(id)),
      ]);
      const { state, photoId } = await read(id);
      const winners = state === 'resolved_by_staff' ? [] : [state];
      expect(
        replies
          .filter(({ status }) => status !== 409)
          .map(({ body }) => body.state),
      ).toEqual(winners);
      expect(await mailsAbout(fields.email)).toBe(winners.length);
      const { bibs } = await ok(app.get(`/photos/${photoId}`));
      expect(bibs.includes(bib)).toBe(state === 'approved');
    }
  });
});

describe('on a deleted photo', () => {
  test('a request can only be rejected', async () => {
    const { app, missedId, claim, read, approve, reject, missed } =
      await race();
    const email = 'deleted@example.com';
    const ids = [
      await claim({ email }),
      await claim({ email, kind: 'add_to_pack' }),
    ];
    await ok(app.delete(`/photos/${missedId}`));
    for (const id of ids) {
      expect((await approve(id).expect(409)).body.code).toBe('conflict');
      expect(await read(id)).toMatchObject({
        state: 'pending',
        approvable: false,
      });
      await ok(reject(id));
    }
    expect(await missed()).toMatchObject({ status: 'deleted', sold: false });
    expect(await mailsAbout(email)).toBe(2);
  });

  test('a paid top-up brings it back, as long as its files are kept', async () => {
    const paid = async () => {
      const made = await race();
      const id = await made.claim({ kind: 'add_to_pack' });
      await api.website.order(made.eventId, [], { requestIds: [id] });
      await ok(made.app.delete(`/photos/${made.missedId}`));
      return { ...made, id };
    };
    const [soon, late] = [await paid(), await paid()];
    expect((await ok(soon.approve(soon.id))).photo).toMatchObject({
      status: 'online',
      sold: true,
      bibs: [412],
    });

    api.clock.set(Date.now() + (DELETED_PHOTO_DAYS + 1) * DAY_MS);
    await api.get(PhotoPurgeService).purge();
    api.clock.set(Date.now());
    await late.approve(late.id).expect(409);
  });
});
