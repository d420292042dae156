import {
  cursorAfter,
  dayBounds,
  dayOf,
  foldBravos,
  hourStarts,
  newestFirst,
  sum,
  toInstant,
  toMinor,
  toMoney,
} from '@event-photo-sales/contract';
import { fetch } from 'expo/fetch';
import { http } from '@/services/http';

const PAGE_ROWS = 12;
const euros = (rows) =>
  toMoney(sum(rows.map((row) => toMinor(row.net ?? '0', 'EUR'))), 'EUR');

export function liveRow(kind, id, cents, at) {
  const common = {
    kind,
    id,
    createdAt: toInstant(at),
    eventId: 'race',
    eventName: 'Trail des Crêtes',
  };
  if (kind === 'bravo') {
    const photo = {
      id: `photo-${cents % 3}`,
      number: cents % 3,
      url: '/',
      thumbnailUrl: '/',
    };
    return { ...common, photo, count: 1, applause: [] };
  }
  const net = toMoney(kind === 'sale' ? cents : -cents, 'EUR');
  return {
    ...common,
    ...{
      net,
      ownNet: net,
      gross: kind === 'sale' ? net : '0.00',
      commission: '0.00',
      fees: '0.00',
    },
    ...{
      orderId: id,
      type: 'single',
      scope: 'own',
      photosSold: 1,
      photoCount: 1,
      toReview: false,
      photos: [],
    },
  };
}

/**
 * The API behind a network that the test schedules: no reply or event moves
 * until it is told to. The real one cannot be made to take every order of steps.
 */
export function simulateApi() {
  const log = [];
  let stream;
  const api = {
    log,
    requests: [],
    /** Each is called once to reach the server, and again for its reply to reach the phone. */
    inFlight: [],
    connections: 0,
    replayLimit: Infinity,
    yesterday: { curve: [], netAtSameTime: '0.00' },

    commit(kind, cents, at = Date.now()) {
      const seq = log.length + 1;
      log.push({
        seq,
        type: kind,
        data: liveRow(kind, `row-${seq}`, cents, at),
      });
    },
    rowsOf(timeZone, date) {
      return log
        .map(({ data: { applause: _, ...row } }) => row)
        .filter((row) => dayOf(Date.parse(row.createdAt), timeZone) === date)
        .sort(newestFirst);
    },
    netOf: euros,

    /** Sends the open stream's next events, starting again `repeat` events back. */
    push(count = Infinity, repeat = 0) {
      if (!stream) return;
      const from = Math.max(stream.first, stream.at - repeat);
      const events = log.slice(from, stream.at + count);
      stream.at = from + events.length;
      for (const { seq, type, data } of events)
        stream.write(
          `id: ${seq}\nevent: ${type}\ndata: ${JSON.stringify(data)}\n\n`,
        );
      if (!stream.ready && stream.at === log.length) {
        stream.ready = true;
        stream.write(`event: ready\ndata: {"seq":${log.length}}\n\n`);
      }
    },
    heartbeat: () => stream?.write(':\n\n'),
    drop: () => stream?.end(),
    step: (index = 0) => api.inFlight.splice(index, 1)[0]?.(),
  };

  function page({ timeZone, date, filter = 'all', cursor }) {
    const all = api.rowsOf(timeZone, date);
    const rows = all
      .slice(all.findIndex((row) => cursorAfter(row) === cursor) + 1)
      .filter(
        ({ kind }) =>
          filter === 'all' || (kind === 'bravo') === (filter === 'bravos'),
      );
    return {
      seq: log.length,
      feed: foldBravos(rows.slice(0, PAGE_ROWS)),
      nextCursor:
        rows.length > PAGE_ROWS ? cursorAfter(rows[PAGE_ROWS - 1]) : null,
    };
  }

  function day(query) {
    const { timeZone, date } = query;
    const rows = api.rowsOf(timeZone, date);
    const bounds = dayBounds(date, timeZone);
    const count = (kind) => rows.filter((row) => row.kind === kind).length;
    return {
      ...{
        date,
        timeZone,
        currency: 'EUR',
        asOf: toInstant(Date.now()),
        yesterday: api.yesterday,
      },
      ...{ startsAt: toInstant(bounds.start), endsAt: toInstant(bounds.end) },
      ...{
        gross: '0',
        commission: '0',
        fees: '0',
        refunds: '0',
        ownNet: '0',
        photosSold: 0,
        races: [],
        topPhotos: [],
      },
      net: euros(rows),
      salesCount: count('sale'),
      refundCount: count('refund'),
      bravoCount: count('bravo'),
      curve: hourStarts(bounds, Date.now()).map((at) => ({
        at: toInstant(at),
        net: euros(
          rows.filter((row) => row.createdAt < toInstant(at + 3_600_000)),
        ),
      })),
      ...page(query),
    };
  }

  http.defaults.adapter = (config) =>
    new Promise((resolve) => {
      api.requests.push(config.url);
      api.inFlight.push(() => {
        const data =
          { '/today': day, '/today/feed': page }[config.url]?.(config.params) ??
          {};
        api.inFlight.push(() =>
          resolve({ data, config, status: 200, statusText: '', headers: {} }),
        );
      });
    });

  jest.mocked(fetch).mockImplementation(async (_, { headers, signal }) => {
    api.connections++;
    const chunks = [];
    let wake = () => {};
    const give = (chunk) => (chunks.push(chunk), wake());
    const at = Number(headers['last-event-id']);
    const own = (stream = {
      at,
      first: at,
      write: (text) => give({ value: Buffer.from(text) }),
      end() {
        if (stream === own) stream = undefined;
        give({ done: true });
      },
    });
    signal.addEventListener('abort', own.end);
    if (at > log.length || log.length - at > api.replayLimit) {
      own.at = own.first = log.length;
      own.write(`event: reload\ndata: {"seq":${log.length}}\n\n`);
    }
    async function read() {
      if (!chunks.length)
        await new Promise<void>((resolve) => (wake = resolve));
      return chunks.shift();
    }
    return { ok: true, body: { getReader: () => ({ read }) } } as never;
  });
  return api;
}
