export function useUnsentDraftCount(): number {
  return 0;
}
