/** A browser reports its own swipe as a history change. */
export function BackSwipe({children}) {
  return children;
}
