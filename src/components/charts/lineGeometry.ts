import { area, curveMonotoneX, line } from 'd3-shape';

/** Values at evenly spaced indexes. `null` leaves a gap. */
export type Series = readonly (number | null)[];

export interface LineGeometry {
  pointCount: number;
  getX(index: number): number;
  getY(value: number): number;
  /** Returns the index nearest to the horizontal position `x`. */
  getIndex(x: number): number;
  getLinePath(series: Series): string;
  getAreaPath(series: Series): string;
}

interface LineGeometryInput {
  seriesList: readonly Series[];
  width: number;
  height: number;
  isZeroBased: boolean;
}

/** Leaves room for the end marker at the edges. */
const INSET = 6;
/** The share of the value range added below the minimum, so that the area never has zero height. */
const BASELINE_MARGIN = 0.2;

export function createLineGeometry({
  seriesList,
  width,
  height,
  isZeroBased,
}: LineGeometryInput): LineGeometry {
  const pointCount = Math.max(...seriesList.map((series) => series.length));
  const values = seriesList.flat().filter((value) => value !== null);
  if (isZeroBased) values.push(0);
  const minValue = Math.min(...values);
  const valueRange = Math.max(...values) - minValue;
  const margin = isZeroBased ? 0 : BASELINE_MARGIN;
  const flatLineRatio = isZeroBased ? 0 : 0.5;
  const stepWidth = (width - 2 * INSET) / Math.max(1, pointCount - 1);

  const getX = (index: number): number => INSET + index * stepWidth;
  function getY(value: number): number {
    const ratio =
      valueRange === 0 ? flatLineRatio : ((value - minValue) / valueRange + margin) / (1 + margin);
    return height - INSET - ratio * (height - 2 * INSET);
  }

  const createLinePath = line<number | null>(
    (_value, index) => getX(index),
    (value) => getY(value ?? 0),
  )
    .defined((value) => value !== null)
    .curve(curveMonotoneX);
  const createAreaPath = area<number | null>(
    (_value, index) => getX(index),
    height - INSET,
    (value) => getY(value ?? 0),
  )
    .defined((value) => value !== null)
    .curve(curveMonotoneX);

  return {
    pointCount,
    getX,
    getY,
    getIndex: (x) => Math.min(pointCount - 1, Math.max(0, Math.round((x - INSET) / stepWidth))),
    getLinePath: (series) => createLinePath(series) ?? '',
    getAreaPath: (series) => createAreaPath(series) ?? '',
  };
}
