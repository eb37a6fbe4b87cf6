// In a browser, arrow keys move the focus within tabs, segments, a picker and a calendar.

const DAYS_PER_WEEK = 7;

const ARROW_GROUPS = [
  { container: '[role=tablist]', members: '[role=tab]', verticalStep: 1 },
  { container: '[role=radiogroup]', members: '[role=radio]', verticalStep: 1 },
  { container: '[role=dialog]', members: '[role=searchbox], [role=option]', verticalStep: 1 },
  { container: '[data-calendar]', members: '[role=checkbox]', verticalStep: DAYS_PER_WEEK },
];

/** Marks the view that contains a month's days. */
export const CALENDAR_PROPS: object = { dataSet: { calendar: true } };

function getStep(key: string, verticalStep: number, isTextInput: boolean): number | undefined {
  if (key === 'ArrowUp') return -verticalStep;
  if (key === 'ArrowDown') return verticalStep;
  // In a text input, the other arrows move the caret.
  if (isTextInput) return undefined;
  if (key === 'ArrowLeft') return -1;
  return key === 'ArrowRight' ? 1 : undefined;
}

/** Returns undefined if `key` does not move the focus from `focusedElement`. */
export function findArrowTarget(focusedElement: HTMLElement, key: string): HTMLElement | undefined {
  const group = ARROW_GROUPS.find(({ members }) => focusedElement.matches(members));
  const container = group && focusedElement.closest(group.container);
  if (!container) return undefined;

  const step = getStep(key, group.verticalStep, focusedElement instanceof HTMLInputElement);
  if (step === undefined) return undefined;
  const members = Array.from(container.querySelectorAll<HTMLElement>(group.members));
  const target = members[members.indexOf(focusedElement) + step];
  return target?.ariaDisabled === 'true' ? undefined : target;
}
