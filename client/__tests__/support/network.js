/** Only for requests to a server that the test itself has started. */
export const realFetch = globalThis.fetch;

/** What a phone's `fetch` does without a connection. */
export const unreachable = () => Promise.reject(new TypeError('Network request failed'));
