export function useUnsubmittedMeterCount(): number | undefined {
  return undefined;
}
