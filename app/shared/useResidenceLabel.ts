import { useFormats } from '@/components/formats';
import { useComplex, useMembership } from '@/lib/session';

/** A longer name would push the apartment out of the app bar. */
const MAXIMUM_COMPLEX_NAME_LENGTH = 28;

/** `Birch Grove · Building 2, apt 48`: the subtitle of a resident's screens. */
export function useResidenceLabel(): string {
  const { name } = useComplex();
  const address = useFormats().formatAddress(useMembership());
  return name.length > MAXIMUM_COMPLEX_NAME_LENGTH ? address : `${name} · ${address}`;
}
