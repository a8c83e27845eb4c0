import { useFormats } from '@/components/formats';
import { useComplex, useMembership } from '@/lib/session';

/** A longer name would push the apartment out of the app bar. */
const MAXIMUM_COMPLEX_NAME_LENGTH = 28;

/** `Birch Grove · Building 2, apt 48` */
export function formatResidence(complexName: string, addressText: string): string {
  return complexName.length > MAXIMUM_COMPLEX_NAME_LENGTH
    ? addressText
    : `${complexName} · ${addressText}`;
}

/** The subtitle of a resident's screens. */
export function useResidenceLabel(): string {
  return formatResidence(useComplex().name, useFormats().formatAddress(useMembership()));
}
