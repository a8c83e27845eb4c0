export function useOpenRequestCount(): number | undefined {
  return undefined;
}
