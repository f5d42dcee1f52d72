export function insertElement<Element>(list: readonly Element[], index: number, element: Element): Element[] {
  return [...list.slice(0, index), element, ...list.slice(index)];
}

/** Returns `list` itself if either index is out of range. */
export function moveElement<Element>(
  list: readonly Element[],
  fromIndex: number,
  toIndex: number,
): readonly Element[] {
  const element = list[fromIndex];
  if (element === undefined || list[toIndex] === undefined) return list;
  const otherElements = list.filter((_, index) => index !== fromIndex);
  return insertElement(otherElements, toIndex, element);
}
