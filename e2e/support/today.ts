import { HOUR_MS } from '@event-photo-sales/contract';
import { expect } from '@playwright/test';

const ahead = 12 - new Date().getUTCHours();

/** A zone where it is now about noon, so that at any hour the day has a morning and does not turn mid-test. */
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

/** The feed cannot scroll until its rows are laid out, which is later than they are loaded. */
export const scrollFeedTo = (page, top, row) =>
  expect(async () => {
    await scrollFeed(page, top);
    await expect(row).toBeAttached({ timeout: 1_000 });
    expect(
      await page.getByTestId('day-feed').evaluate((feed) => feed.scrollTop),
    ).toBeGreaterThan(0);
  }).toPass();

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
