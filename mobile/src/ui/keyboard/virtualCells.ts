// A browser moves the focus in DOM order, but FlashList recycles its cells without reordering them.
import { sortBy } from '@loafbook/core/collections';

const CELL_SELECTOR = ':has(> [data-virtual-item])';

/** Marks the root view of a FlashList's `renderItem`. */
export const VIRTUAL_ITEM_PROPS: object = { dataSet: { virtualItem: true } };

function sortCells(container: Element, focusedElement: Element): void {
  const cells = Array.from(container.children) as HTMLElement[];
  const sortedCells = sortBy(
    cells,
    (cell) => cell.offsetTop,
    (cell) => cell.offsetLeft
  );
  if (sortedCells.every((cell, index) => cell === cells[index])) return;

  // Moving the focused cell would blur it, so the others move around it.
  const anchorIndex = Math.max(
    sortedCells.findIndex((cell) => cell.contains(focusedElement)),
    0
  );
  sortedCells[anchorIndex]?.before(...sortedCells.slice(0, anchorIndex));
  sortedCells[anchorIndex]?.after(...sortedCells.slice(anchorIndex + 1));
}

/** Puts the cells of every list into their visual order. */
export function sortVirtualCells(focusedElement: Element): void {
  document.querySelectorAll(`${CELL_SELECTOR}:first-child`).forEach(({ parentElement }) => {
    if (parentElement) sortCells(parentElement, focusedElement);
  });
}

/** Centres the cell that contains `element`, so that the list mounts the cells on either side. */
export function revealNeighbourCells(element: Element): void {
  element.closest(CELL_SELECTOR)?.scrollIntoView({ block: 'center' });
}
