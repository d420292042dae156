export function onUnhandledRejection(
  listener: (reason: unknown) => void,
): void {
  window.addEventListener('unhandledrejection', (event) => {
    // The browser would print the whole error, a request's token included.
    event.preventDefault();
    listener(event.reason);
  });
}
