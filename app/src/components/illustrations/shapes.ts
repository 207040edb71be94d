import { palette } from './palette';

export interface PathShape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

export interface GroupShape {
  transform: string;
  shapes: Shape[];
}

/** An illustration is a list of shapes, painted in order. */
export type Shape = PathShape | GroupShape;

export function drawPath(fill: string, d: string): PathShape {
  return { d, fill };
}

export function drawLine(stroke: string, strokeWidth: number, d: string): PathShape {
  return { d, fill: 'none', stroke, strokeWidth };
}

/** Fills `d` and expands it by `radius`, which rounds its corners. */
export function drawRoundedPath(fill: string, radius: number, d: string): PathShape {
  return { d, fill, stroke: fill, strokeWidth: radius * 2 };
}

export function drawRect(fill: string, x: number, y: number, width: number, height: number, radius: number) {
  const corner = `a${radius} ${radius} 0 0 1`;
  const top = `M${x + radius} ${y}H${x + width - radius}${corner} ${radius} ${radius}`;
  const right = `V${y + height - radius}${corner} ${-radius} ${radius}`;
  const bottom = `H${x + radius}${corner} ${-radius} ${-radius}`;
  const left = `V${y + radius}${corner} ${radius} ${-radius}`;
  return drawPath(fill, `${top}${right}${bottom}${left}z`);
}

export function drawEllipse(fill: string, x: number, y: number, radiusX: number, radiusY: number) {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return drawPath(fill, `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}z`);
}

export function drawCircle(fill: string, x: number, y: number, radius: number) {
  return drawEllipse(fill, x, y, radius, radius);
}

/** `centers` lists coordinate pairs as in SVG's `points` attribute: `'4,8 12,9'`. */
export function drawDots(fill: string, radius: number, centers: string) {
  const arc = `a${radius} ${radius} 0 0 1`;
  const circle = `m${-radius} 0${arc} ${radius * 2} 0${arc} ${-radius * 2} 0z`;
  return drawPath(
    fill,
    centers
      .split(' ')
      .map((center) => `M${center}${circle}`)
      .join(''),
  );
}

/** The default outline keeps a white shape visible on light backgrounds. */
export function addOutline(shape: PathShape, strokeWidth = 1.5, stroke: string = palette.lilac): PathShape {
  return { ...shape, stroke, strokeWidth };
}

export function applyOpacity(opacity: number, shape: PathShape): PathShape {
  return { ...shape, opacity };
}

export function rotateShapes(degrees: number, centerX: number, centerY: number, shapes: Shape[]): GroupShape {
  return { transform: `rotate(${degrees} ${centerX} ${centerY})`, shapes };
}

/** Scales and rotates `shapes` around their origin, then moves the origin to (`x`, `y`). */
export function transformShapes(
  x: number,
  y: number,
  scale: number,
  degrees: number,
  shapes: Shape[],
): GroupShape {
  return { transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`, shapes };
}
