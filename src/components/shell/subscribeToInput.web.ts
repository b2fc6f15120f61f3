const INPUT_EVENTS = ["pointerdown", "keydown", "wheel"];

/** Reports mouse and keyboard input anywhere in the page. Returns the unsubscribe function. */
export function subscribeToInput(onInput: () => void): () => void {
  const controller = new AbortController();
  const options = { capture: true, passive: true, signal: controller.signal };
  for (const name of INPUT_EVENTS) document.addEventListener(name, onInput, options);
  return () => controller.abort();
}
