import { sum, toMinor, toMoney } from '@event-photo-sales/contract';
import { currentLocale } from '@/i18n/locale';
import { say } from '@/i18n/say';
import type { StackRoutes } from '@/navigation/routes';
import { formatMoney } from '@/utils/format';
import type { AlertEvent, AlertType } from './push-channel';

/** Where a tap leads. */
export type AlertTarget = {
  [Name in 'Tabs' | 'Photo' | 'Photos']: {
    name: Name;
    params: StackRoutes[Name];
  };
}['Tabs' | 'Photo' | 'Photos'];

export interface AlertText {
  title: string;
  body: string;
  target: AlertTarget;
}

export interface Alert extends AlertText {
  /** An alert with the same id takes the earlier one's place. */
  id: string;
  userId: string;
  /** It only updates one that has already sounded. */
  quiet: boolean;
}

const BY_IMPORTANCE: AlertType[] = ['sale', 'request', 'bravo', 'online'];

const tab = (screen: 'Today' | 'Requests', params: object) =>
  ({ name: 'Tabs', params: { screen, params } }) as AlertTarget;

const distinct = (values: string[]) => [...new Set(values)];

/** One or more events, all of one type. */
export function describeBurst(
  events: AlertEvent[],
  currency: string,
): AlertText {
  const last = events.at(-1)!;
  const count = events.length;
  const all = <Event extends AlertEvent>(_: Event) =>
    events.map((event) => event.data) as Event['data'][];
  switch (last.type) {
    case 'sale': {
      const net = sum(all(last).map((sale) => toMinor(sale.net, currency)));
      const amount = formatMoney(
        toMoney(net, currency),
        currency,
        currentLocale(),
      );
      const team = all(last).some((sale) => sale.scope === 'team');
      return {
        title: say(team ? 'alerts.teamSale' : 'alerts.sale', { count, amount }),
        body: distinct(all(last).map((sale) => sale.eventName)).join(' · '),
        target: tab('Today', count > 1 ? {} : { orderId: last.data.orderId }),
      };
    }
    case 'bravo': {
      const { photo, eventName: race } = last.data;
      const photoIds = distinct(all(last).map((bravo) => bravo.photo.id));
      return {
        title: say('alerts.bravo', { count }),
        body: say('alerts.applauded', {
          count: photoIds.length,
          number: photo.number,
          race,
        }),
        target: {
          name: 'Photo',
          params: { photoId: photo.id, photoIds: photoIds.slice(-20) },
        },
      };
    }
    case 'request':
      return {
        title: say('alerts.request', { count }),
        body: say('alerts.toReview'),
        target: tab('Requests', count > 1 ? {} : { requestId: last.data.id }),
      };
    case 'online':
      return {
        title: say('alerts.online', { count }),
        body: say('alerts.inGallery'),
        target:
          count > 1
            ? { name: 'Photos', params: { eventId: last.data.eventId } }
            : { name: 'Photo', params: { photoId: last.data.id } },
      };
  }
}

/** Events of any types, as one alert that leads to the most important. */
export function describeSummary(
  events: AlertEvent[],
  currency: string,
): AlertText {
  const parts = BY_IMPORTANCE.map((type) =>
    events.filter((event) => event.type === type),
  )
    .filter((burst) => burst.length)
    .map((burst) => describeBurst(burst, currency));
  if (parts.length === 1) return parts[0]!;
  return {
    title: say('alerts.whileAway'),
    body: parts.map((part) => part.title).join(' · '),
    target: parts[0]!.target,
  };
}
