import sharp from 'sharp';
import sql from 'sql-template-tag';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import { useApi } from './support/test-api';
import { groupPhoto, holdModels, portrait, scanned } from './support/vision';

jest.setTimeout(180_000);
const api = useApi();

async function race(faceMatching = true) {
  const userId = await api.website.user();
  const roles = { [userId]: 'photographer' };
  const eventId = await api.website.event(roles, { faceMatching });
  return {
    eventId,
    app: await api.signIn(userId),
    add: (jpeg, bibs = '') =>
      api.website.photo(eventId, userId, { jpeg, bibs }),
    setMatching: (faceMatching) =>
      api.website.event(roles, { id: eventId, faceMatching }),
  };
}

const storedFaces = async (eventId) =>
  (await api.db.rows(sql`select from faces where event_id = ${eventId}`))
    .length;

describe('matching a face', () => {
  let event, claimed, face, same, tagged, stranger, elsewhere;
  beforeAll(async () => {
    event = await race();
    const retouched = await sharp(await portrait(0))
      .rotate(6)
      .modulate({ brightness: 0.8 })
      .resize(400)
      .jpeg()
      .toBuffer();
    claimed = await event.add(await portrait(0));
    same = [
      await event.add(retouched, '7'),
      await event.add(await groupPhoto()),
    ];
    tagged = await event.add(await portrait(0), '412');
    stranger = await event.add(await portrait(1));
    const other = await race();
    elsewhere = await other.add(await portrait(0));
    expect(await scanned(other.app, elsewhere)).toHaveLength(1);
    expect(await scanned(event.app, stranger)).toHaveLength(1);
    for (const id of [...same, tagged]) await scanned(event.app, id);
    const [{ id }] = await scanned(event.app, claimed);
    face = `/photos/${claimed}/faces/${id}`;
  });

  it('lists ids and boxes, and nothing else of a face', async () => {
    const faces = await scanned(event.app, same[1]);
    expect(faces).toHaveLength(4);
    const fraction = expect.closeTo(0.5, 0);
    for (const found of faces)
      expect(found).toEqual({
        id: expect.any(String),
        box: { x: fraction, y: fraction, width: fraction, height: fraction },
      });
  });

  it('offers the same person in the same event, on photos that lack the bib', async () => {
    const { matches, pendingCount } = await ok(
      event.app.get(`${face}/matches?bib=412`),
    );
    expect(matches.map(({ photo }) => photo.id).sort()).toEqual(
      [...same].sort(),
    );
    expect(Object.keys(matches[0])).toEqual(['photo', 'box']);
    expect(pendingCount).toBe(0);
  });

  it('tags the confirmed photos that match, once, beside their other bibs', async () => {
    const tagging = {
      bib: 412,
      photoIds: [same[0], tagged, stranger, elsewhere],
    };
    expect(await ok(event.app.post(`${face}/tags`, tagging))).toEqual({
      photoIds: [same[0]],
    });
    expect(await ok(event.app.post(`${face}/tags`, tagging))).toEqual({
      photoIds: [],
    });
    expect(await ok(event.app.get(`/photos/${same[0]}`))).toMatchObject({
      bibs: [7, 412],
      tagSource: 'hand',
    });
  });

  it("knows no face under another photo's id", async () => {
    const path = `${face.replace(claimed, stranger)}/matches?bib=1`;
    expect((await event.app.get(path)).status).toBe(404);
  });

  it('forgets the faces of a deleted photo, and finds them again when an order brings it back', async () => {
    const before = await storedFaces(event.eventId);
    await ok(event.app.delete(`/photos/${stranger}`));
    expect(await storedFaces(event.eventId)).toBe(before - 1);
    await api.website.order(event.eventId, [stranger]);
    expect(await scanned(event.app, stranger)).toHaveLength(1);
  });

  it('erases every face when the setting is turned off', async () => {
    await event.setMatching(false);
    expect(await storedFaces(event.eventId)).toBe(0);
    const { status, body } = await event.app.get(`${face}/matches?bib=412`);
    expect([status, body.code]).toEqual([409, 'face_matching_off']);
  });
});

describe('consent', () => {
  it('looks at no face until the setting is on, then at the photos already there', async () => {
    const { app, add, setMatching } = await race(false);
    const id = await add(await portrait(0));
    expect(await ok(app.get(`/photos/${id}/faces`))).toEqual({
      matching: 'off',
      faces: [],
    });
    const held = holdModels(api);
    await setMatching(true);
    await held.reached;
    expect(await ok(app.get(`/photos/${id}/faces`))).toEqual({
      matching: 'pending',
      faces: [],
    });
    held.release();
    expect(await scanned(app, id)).toHaveLength(1);
  });

  it.each([
    ['the setting is turned off', (event) => event.setMatching(false)],
    [
      'the photo is deleted',
      (event, id) => ok(event.app.delete(`/photos/${id}`)),
    ],
  ])('stores nothing when %s during the scan', async (_, interrupt) => {
    const event = await race();
    const held = holdModels(api);
    const id = await event.add(await portrait(0));
    await held.reached;
    await interrupt(event, id);
    held.release();
    await eventually(async () =>
      expect(
        await api.db.rows(
          sql`select from pgboss.job where name = 'find-faces' and state < 'completed'`,
        ),
      ).toEqual([]),
    );
    expect(await storedFaces(event.eventId)).toBe(0);
  });
});
