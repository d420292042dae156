import type { LatLng } from '@event-photo-sales/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** The courses' lines, as the same array for as long as they are equal. */
export function useLines(courses: { polyline: LatLng[] }[]): LatLng[][] {
  const given = courses.map(({ polyline }) => polyline);
  const [kept, keep] = useState(given);
  const lines = replaceEqualDeep(kept, given);
  if (lines !== kept) keep(lines);
  return lines;
}
