import { convertToLatinLookalikes } from './lookalikes';

/** Upper-case Latin look-alikes, without spaces or hyphens. It suits a part of a plate too. */
export function cleanPlate(text: string): string {
  return convertToLatinLookalikes(text.replace(/[\s\u2010-\u2015\u2212-]/g, ''));
}

/** `а 123 вс 777` and `A123BC777` are one plate. Null unless 6–9 letters and digits remain. */
export function normalizePlate(text: string): string | null {
  const plate = cleanPlate(text);
  return /^[\p{L}\d]{6,9}$/u.test(plate) ? plate : null;
}

/** A Russian car's plate as it is printed: `A 123 BC` and `777`. Any other plate has no region. */
export function splitPlate(plate: string): { serial: string; region: string | null } {
  const [, letter, digits, letters, region] =
    /^([A-Z])(\d{3})([A-Z]{2})(\d{2,3})$/.exec(plate) ?? [];
  return region
    ? { serial: `${letter} ${digits} ${letters}`, region }
    : { serial: plate, region: null };
}

export function formatPlate(plate: string): string {
  const { serial, region } = splitPlate(plate);
  return region ? `${serial} ${region}` : serial;
}
