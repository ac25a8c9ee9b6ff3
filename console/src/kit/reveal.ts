/** A ref for something that must be seen when it appears, however far a drawer is scrolled. */
export function reveal(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}
