import { useFormats } from '@/components/formats';
import { useComplex, useMembership } from '@/lib/session';

/** `Birch Grove · Building 2, apt 48`: the subtitle of a resident's screens. */
export function useResidenceLabel(): string {
  return `${useComplex().name} · ${useFormats().formatAddress(useMembership())}`;
}
