import type { Box, PixelSize } from '@event-photo-sales/contract';

export interface Point {
  x: number;
  y: number;
}

/** An upright rectangle, in pixels. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (area: Area): number => area.right - area.left;
export const heightOf = (area: Area): number => area.bottom - area.top;

export const centreOf = (area: Area): Point => ({
  x: (area.left + area.right) / 2,
  y: (area.top + area.bottom) / 2,
});

export const mean = (points: Point[]): Point => ({
  x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
  y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
});

export const distance = (a: Point, b: Point): number =>
  Math.hypot(a.x - b.x, a.y - b.y);

export const holds = (area: Area, { x, y }: Point): boolean =>
  x >= area.left && x <= area.right && y >= area.top && y <= area.bottom;

export const around = (points: Point[]): Area => ({
  left: Math.min(...points.map(({ x }) => x)),
  top: Math.min(...points.map(({ y }) => y)),
  right: Math.max(...points.map(({ x }) => x)),
  bottom: Math.max(...points.map(({ y }) => y)),
});

export const union = (areas: Area[]): Area =>
  around(
    areas.flatMap(({ left, top, right, bottom }) => [
      { x: left, y: top },
      { x: right, y: bottom },
    ]),
  );

export const widen = (area: Area, across: number, down = across): Area => ({
  left: area.left - across,
  top: area.top - down,
  right: area.right + across,
  bottom: area.bottom + down,
});

export const clip = (area: Area, { width, height }: PixelSize): Area => {
  const within = (value: number, size: number) =>
    Math.max(0, Math.min(size, value));
  return {
    left: within(area.left, width),
    top: within(area.top, height),
    right: within(area.right, width),
    bottom: within(area.bottom, height),
  };
};

export function toBox(area: Area, size: PixelSize): Box {
  const inside = clip(area, size);
  return {
    x: inside.left / size.width,
    y: inside.top / size.height,
    width: widthOf(inside) / size.width,
    height: heightOf(inside) / size.height,
  };
}
