import {
  buildShapePath,
  clampPoint,
  extendShape,
  hasVisibleSize,
  type MarkupTool,
  type Shape,
} from './markup';

function drawShape(tool: MarkupTool): Shape {
  const start: Shape = { tool, color: 'red', points: [{ x: 0, y: 100 }] };
  return extendShape(extendShape(start, { x: 50, y: 20 }), { x: 200, y: 100 });
}

test('a pen stroke follows every point', () => {
  expect(buildShapePath(drawShape('pen'), 10)).toBe('M0 100L50 20L200 100');
});

test('an arrow is straight and has its head at the end of the drag', () => {
  expect(buildShapePath(drawShape('arrow'), 10)).toBe('M0 100L200 100M157 125L200 100L157 75');
});

test('a circle has the drag as its diameter', () => {
  expect(buildShapePath(drawShape('circle'), 10)).toBe('M0 100A100 100 0 0 1 200 100A100 100 0 0 1 0 100');
});

test('a touch without movement leaves no shape', () => {
  expect(hasVisibleSize({ tool: 'arrow', color: 'red', points: [{ x: 5, y: 5 }] }, 10)).toBe(false);
});

test('a point outside the photo moves to its edge', () => {
  expect(clampPoint({ x: -4, y: 900 }, { width: 800, height: 600 })).toEqual({ x: 0, y: 600 });
});
