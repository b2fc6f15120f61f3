/** On a phone every input is a touch, which `IdleLock` observes on its own view. */
export function subscribeToInput(_onInput: () => void): () => void {
  return () => {};
}
