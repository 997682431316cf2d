export function waitForTimer(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
