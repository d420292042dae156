import { lightOf } from '@event-photo-sales/contract';
import { lightTheme } from './theme';

const { paper, ink, route, cardShadow } = lightTheme.colors;

/** Tiles look the same in both schemes, so what is drawn on them does too. */
export const mapColors = {
  paper,
  ink,
  shadow: cardShadow,
  courses: [route, '#8E44AD', '#C0392B', '#0C7478', '#B04600'],
  runner: '#F0482A',
  hillShadow: 'rgba(10, 18, 40, 0.7)',
};

const SKIES = {
  night: {
    sky: '#070D24',
    horizon: '#232C52',
    haze: '#161D36',
    daylight: 0.45,
  },
  low: { sky: '#22336E', horizon: '#C98A8F', haze: '#6B6A94', daylight: 0.65 },
  golden: {
    sky: '#5E8FCB',
    horizon: '#FFC477',
    haze: '#F3CF9E',
    daylight: 0.9,
  },
  harsh: { sky: '#3F94EE', horizon: '#D8ECFC', haze: '#DFEAF3', daylight: 1 },
};
const NIGHT_BELOW_DEGREES = -10;

export type Sky = (typeof SKIES)['night'];

export const skyUnder = (sunAltitude: number): Sky =>
  SKIES[sunAltitude < NIGHT_BELOW_DEGREES ? 'night' : lightOf(sunAltitude)];

export const courseColor = (index: number): string =>
  mapColors.courses[index % mapColors.courses.length]!;
