/** A browser has no touch feedback. */
export function tapFeedback(): void {}
