import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// Each check runs beside its feature, with the fakes or the browser that it needs. This keeps all twelve in place.
// To run them: `npm test -- -t "acceptance check"` and `npm run test:browser -- -g "acceptance check"`.
test.each([
  [
    1,
    'a user with no events sees an empty state and a lifetime total of 0',
    'frontend/tests/events.test.tsx',
  ],
  [
    2,
    'a pushed order raises Today by its net and tops the feed',
    'frontend/tests/live-alerts.test.tsx',
  ],
  [
    3,
    'the QR code shows at full brightness, restored on close',
    'frontend/tests/events.test.tsx',
  ],
  [
    4,
    'of 5 picked photos with 2 online, 3 are sent and 2 marked',
    'frontend/tests/upload.test.tsx',
  ],
  [
    5,
    'deleting a sold photo is refused with a message',
    'frontend/tests/events.test.tsx',
  ],
  [6, 'an approved request leaves the pending list', 'e2e/requests.spec.ts'],
  [
    7,
    'rejecting a request that staff handled shows "Already handled"',
    'e2e/requests.spec.ts',
  ],
  [
    8,
    'a saved area and its spots are drawn in airplane mode',
    'e2e/map.spec.ts',
  ],
  [
    9,
    "location sharing stops at the event's end",
    'frontend/tests/location-sharing.test.tsx',
  ],
  [
    10,
    'adding a spot in the demo shows a blocked message',
    'e2e/scouting.spec.ts',
  ],
  [
    11,
    'with sale alerts off, a sale shows none',
    'frontend/tests/live-alerts.test.tsx',
  ],
  [12, 'a French device gets the app in French', 'e2e/sign-in.spec.ts'],
])('check %i has a test that is not skipped: %s', (number, _, file) => {
  const source = readFileSync(join(__dirname, '../..', file), 'utf8');
  expect(source).toMatch(
    new RegExp(`\\b(test|it)\\(\\s*['"\`]acceptance check ${number}: `),
  );
});
