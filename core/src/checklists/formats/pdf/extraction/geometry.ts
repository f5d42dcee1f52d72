import type { Box } from '@chockmark/core/checklists/formats/pdf/pdfPage';

/** The affine transformation `[a, b, c, d, e, f]` of the PDF specification. */
export type Matrix = readonly [number, number, number, number, number, number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];
/** By index, the rotation that makes text upright which is turned clockwise by that many quarter turns. */
export const UPRIGHT_MATRICES: readonly Matrix[] = [
  IDENTITY_MATRIX,
  [0, -1, 1, 0, 0, 0],
  [-1, 0, 0, -1, 0, 0],
  [0, 1, -1, 0, 0, 0],
];

/** By PDF.js path command: move, line, cubic curve, quadratic curve and close. */
const COORDINATE_COUNTS = [2, 2, 6, 4, 0];
const MOVE_COMMAND = 0;

/** Returns the transformation that applies `inner` and then `outer`. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  return [
    outer[0] * inner[0] + outer[2] * inner[1],
    outer[1] * inner[0] + outer[3] * inner[1],
    outer[0] * inner[2] + outer[2] * inner[3],
    outer[1] * inner[2] + outer[3] * inner[3],
    outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
    outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
  ];
}

/** Exact for rotations by quarter turns. */
export function transformBox({ left, right, top, bottom }: Box, matrix: Matrix): Box {
  const x1 = matrix[0] * left + matrix[2] * top + matrix[4];
  const y1 = matrix[1] * left + matrix[3] * top + matrix[5];
  const x2 = matrix[0] * right + matrix[2] * bottom + matrix[4];
  const y2 = matrix[1] * right + matrix[3] * bottom + matrix[5];
  return { left: Math.min(x1, x2), right: Math.max(x1, x2), top: Math.min(y1, y2), bottom: Math.max(y1, y2) };
}

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    right: Math.min(first.right, second.right),
    top: Math.max(first.top, second.top),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

/** Returns the bounding box of each subpath. `path` holds commands, each followed by its coordinates. */
export function getSubpathBoxes(path: ArrayLike<number>): Box[] {
  const boxes: Box[] = [];
  for (let index = 0; index < path.length;) {
    const command = path[index] ?? MOVE_COMMAND;
    const coordinateCount = COORDINATE_COUNTS[command] ?? 0;
    index += 1 + coordinateCount;
    if (coordinateCount === 0) continue;
    const x = path[index - 2] ?? 0;
    const y = path[index - 1] ?? 0;
    const box = boxes.at(-1);
    if (!box || command === MOVE_COMMAND) {
      boxes.push({ left: x, right: x, top: y, bottom: y });
    } else {
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x);
      box.top = Math.min(box.top, y);
      box.bottom = Math.max(box.bottom, y);
    }
  }
  return boxes;
}
