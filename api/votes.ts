export function useActiveVoteCount(): number | undefined {
  return undefined;
}
