/**
 * Unsubscribes the page's listeners. Call it before a signed-in page unloads: the emulator keeps the listeners of a
 * closed channel, and runs their queries again on every write.
 */
export function stopApp(page) {
  return page.evaluate(() => window.stopApp?.());
}
