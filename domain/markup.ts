export const MARKUP_TOOLS = ['pen', 'arrow', 'circle'] as const;
export const MARKUP_COLORS = ['red', 'yellow', 'white'] as const;

export type MarkupTool = (typeof MARKUP_TOOLS)[number];
export type MarkupColor = (typeof MARKUP_COLORS)[number];

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** Points are in the photo's pixels. An arrow and a circle use only the first and the last. */
export interface Shape {
  tool: MarkupTool;
  color: MarkupColor;
  points: [Point, ...Point[]];
}

/** Thick enough to show in a thumbnail. */
const STROKE_WIDTH_PER_EDGE = 1 / 90;
const ARROW_HEAD_STROKE_WIDTHS = 5;
const ARROW_HEAD_ANGLE = Math.PI / 6;

export function getStrokeWidth({ width, height }: Size): number {
  return Math.max(width, height) * STROKE_WIDTH_PER_EDGE;
}

/** Returns the factor that fits `content` inside `area`. */
export function getFitScale(content: Size, area: Size): number {
  return Math.min(area.width / content.width, area.height / content.height);
}

export function clampPoint({ x, y }: Point, { width, height }: Size): Point {
  return { x: Math.round(Math.min(Math.max(x, 0), width)), y: Math.round(Math.min(Math.max(y, 0), height)) };
}

export function extendShape(shape: Shape, point: Point): Shape {
  return { ...shape, points: shape.tool === 'pen' ? [...shape.points, point] : [shape.points[0], point] };
}

/** False for a touch that did not move, which would leave a mark that is too small to see and undo. */
export function hasVisibleSize({ points }: Shape, strokeWidth: number): boolean {
  const [start] = points;
  return points.some(({ x, y }) => Math.hypot(x - start.x, y - start.y) > strokeWidth);
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

function buildArrowPath(start: Point, tip: Point, headLength: number): string {
  const direction = Math.atan2(tip.y - start.y, tip.x - start.x);
  const formatBarb = (angle: number) =>
    formatPoint({ x: tip.x - headLength * Math.cos(angle), y: tip.y - headLength * Math.sin(angle) });
  const head = `M${formatBarb(direction - ARROW_HEAD_ANGLE)}L${formatPoint(tip)}L${formatBarb(direction + ARROW_HEAD_ANGLE)}`;
  return `M${formatPoint(start)}L${formatPoint(tip)}${head}`;
}

/** The drag is the circle's diameter. */
function buildCirclePath(start: Point, end: Point): string {
  const radius = Math.floor(Math.hypot(end.x - start.x, end.y - start.y) / 2);
  const arc = `A${radius} ${radius} 0 0 1 `;
  return `M${formatPoint(start)}${arc}${formatPoint(end)}${arc}${formatPoint(start)}`;
}

/** Returns the `d` attribute of an SVG path. */
export function buildShapePath({ tool, points }: Shape, strokeWidth: number): string {
  const [start] = points;
  const end = points.at(-1) ?? start;
  switch (tool) {
    case 'pen':
      return `M${points.map(formatPoint).join('L')}`;
    case 'arrow':
      return buildArrowPath(start, end, strokeWidth * ARROW_HEAD_STROKE_WIDTHS);
    case 'circle':
      return buildCirclePath(start, end);
  }
}
