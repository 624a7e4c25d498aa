export function ToothNotationProvider({children}) {
  return children;
}
