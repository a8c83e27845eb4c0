export function AmountDue(): null {
  return null;
}
