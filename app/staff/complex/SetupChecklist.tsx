export function SetupChecklist(): null {
  return null;
}
