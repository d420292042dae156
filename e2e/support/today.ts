import { HOUR_MS } from '@event-photo-sales/contract';

const ahead = 12 - new Date().getUTCHours();

/** A zone where it is now about noon, so that the day has a morning at any hour of the run. */
export const NOON_ZONE = ahead
  ? `Etc/GMT${ahead > 0 ? '-' : '+'}${Math.abs(ahead)}`
  : 'UTC';

export const hoursAgo = (hours) =>
  new Date(Date.now() - hours * HOUR_MS).toISOString();

/** The fields of an order that nets exactly that. */
export const netting = (gross, hours = 0) => ({
  gross,
  commission: '0.00',
  fees: '0.00',
  createdAt: hoursAgo(hours),
});

export const scrollFeed = (page, top) =>
  page
    .getByTestId('day-feed')
    .evaluate((feed, top) => void (feed.scrollTop = top), top);

/** The texts of the rows that are mounted, from the top down: a recycling list keeps no order in the page. */
export const rowTexts = (page): Promise<string[]> =>
  page
    .getByTestId(/^(money|bravo)-row$/)
    .evaluateAll((rows) =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map((row) => row.textContent),
    );
