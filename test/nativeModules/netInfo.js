const listeners = new Set();
let isConnected = true;

/** Switches airplane mode off or on. */
export function setIsConnected(nextIsConnected) {
  isConnected = nextIsConnected;
  listeners.forEach(listener => listener({isConnected}));
}

export default {
  configure: () => {},
  addEventListener(listener) {
    listeners.add(listener);
    listener({isConnected});
    return () => listeners.delete(listener);
  },
};
