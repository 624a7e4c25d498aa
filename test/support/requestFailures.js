/**
 * Fails the next fetch whose URL contains urlPart, as a dropped connection does. With isDelivered, the server
 * processes the request and only the response is lost.
 */
export function failNextRequest(urlPart, {isDelivered = false} = {}) {
  const originalFetch = global.fetch;
  global.fetch = async (url, options) => {
    if (!String(url).includes(urlPart)) {
      return originalFetch(url, options);
    }
    global.fetch = originalFetch;
    if (isDelivered) {
      await originalFetch(url, options);
    }
    throw new TypeError('Network request failed');
  };
}
