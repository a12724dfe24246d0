/**
 * Lets the interface render between chunks of work. Not for use in a transaction: Android suspends
 * timers in the background, and every other query would wait.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
