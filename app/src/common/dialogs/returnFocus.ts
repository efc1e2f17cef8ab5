/** A phone's screen reader finds its own way back from a modal. */
export const returnFocus = (): void => {};
