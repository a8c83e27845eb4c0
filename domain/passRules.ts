import { getNameKeys, getNameWords } from './nameSearch';
import { getPassStatus, type Guest, type Pass, PASS_CODE_LENGTH, type PassEntry } from './pass';
import { cleanPlate } from './plate';
import { DAY_MS, getDay, getDayEnd, HOUR_MS, type Instant, MINUTE_MS } from './time';

export const MAXIMUM_PASS_DURATION_MS = 30 * DAY_MS;
/** How long a pass is kept after it ends, and an entry after it is made. */
export const PASS_RETENTION_MS = 180 * DAY_MS;

const MINIMUM_DEFAULT_DURATION_MS = 2 * HOUR_MS;
const MINIMUM_SEARCH_LENGTH = 2;
const START_STEP_MS = 5 * MINUTE_MS;

export type Verdict =
  'valid' | 'used' | 'expired' | 'notYetValid' | 'pending' | 'revoked' | 'unknown';

/** A pass as a guard sees it: without its author. */
export type GuardPass = Guest & Pick<Pass, 'id' | 'code' | 'validFrom' | 'validTo' | 'multiUse'>;

export type ExpectedGuest = GuardPass & Pick<Pass, 'status'>;

export function getVerdict(
  pass: Pick<Pass, 'status' | 'validFrom' | 'validTo'>,
  now: Instant,
): Verdict {
  const status = getPassStatus(pass, now);
  if (status !== 'active') return status;
  return now < pass.validFrom ? 'notYetValid' : 'valid';
}

/** From now until the end of the day, and for at least two hours. The start is rounded down, for a phone whose clock is ahead. */
export function getDefaultValidity(
  now: Instant,
  timezone: string,
): Pick<Pass, 'validFrom' | 'validTo'> {
  return {
    validFrom: now - (now % START_STEP_MS),
    validTo: Math.max(
      getDayEnd(getDay(now, timezone), timezone),
      now + MINIMUM_DEFAULT_DURATION_MS,
    ),
  };
}

/** The eight digits of a scanned or typed code, or null. */
export function parsePassCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '');
  return /^\d+$/.test(code) && code.length === PASS_CODE_LENGTH ? code : null;
}

/** `4827 1905` */
export function formatPassCode(code: string): string {
  return code.replace(/^\d{4}/, '$& ');
}

/** What finds a guest: the start of any word of the name, and any part of the plate. */
export function getGuestSearchKeys({
  guestName,
  plate,
}: Pick<Guest, 'guestName' | 'plate'>): string[] {
  const characters = [...(plate ?? '')];
  const plateParts = characters.flatMap((_, start) =>
    characters
      .slice(start)
      .map((__, length) => characters.slice(start, start + length + 1).join('')),
  );
  // A name is spelled like a plate, so that one term can match either.
  const keys = new Set([...getNameKeys(guestName).map(cleanPlate), ...plateParts]);
  return [...keys].filter((key) => key.length >= MINIMUM_SEARCH_LENGTH);
}

/** The one key to look up for `text`: a part of a plate, or the longest word of a name. Null when it is too short to search. */
export function getGuestSearchTerm(text: string): string | null {
  const [longestWord] = getNameWords(text).sort((left, right) => right.length - left.length);
  const term = cleanPlate(/\d/.test(text) ? text : (longestWord ?? text));
  return term.length < MINIMUM_SEARCH_LENGTH ? null : term;
}

/** The guests of `passes`, each once, in their order. */
export function listDistinctGuests(passes: Pass[]): Pass[] {
  return passes.filter(
    (pass, index) =>
      passes.findIndex(
        ({ guestName, plate }) => guestName === pass.guestName && plate === pass.plate,
      ) === index,
  );
}

export function createEntry(
  pass: Pass,
  fields: Pick<PassEntry, 'id' | 'guardId' | 'at'>,
): PassEntry {
  const { id: passId, complexId, apartmentId, address, type, guestName, plate } = pass;
  const deleteAt = new Date(fields.at + PASS_RETENTION_MS);
  return { ...fields, passId, complexId, apartmentId, address, type, guestName, plate, deleteAt };
}
