import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import {
  type Apartment,
  type ApartmentDetails,
  APARTMENTS,
  getApartmentKeys,
} from '@/domain/apartment';
import type { RowError } from '@/domain/import';
import { groupItems } from '@/domain/lists';
import { listAddressCopies, updateAddressCopies } from '@/functions/src/apartments/addressCopies';
import { buildApartmentRecord, queryApartments } from '@/functions/src/apartments/apartmentRecords';
import { createStableId } from '@/functions/src/core/createStableId';
import { getReference } from '@/functions/src/core/records';
import { getTranslate } from '@/functions/src/core/translators';
import { updateLookups } from '@/functions/src/lookups/updateLookups';
import { formatAddress } from '@/locales/formats';

import { parseApartments } from './parsing/parseApartments';
import {
  createAccountError,
  type ImportContext,
  type ImportPlan,
  type PlannedRecord,
  stripLeadingZeros,
} from './plan';

/** An apartment and its two lookups. */
const DOCUMENTS_PER_APARTMENT = 3;

type ApartmentRow = ApartmentDetails & { rowNumber: number };
type Snapshot = QueryDocumentSnapshot<Apartment>;

/** A row that has the account or the address of a stored apartment, but not both. */
interface Change {
  row: ApartmentRow;
  snapshot: Snapshot;
}

export async function planApartments(context: ImportContext): Promise<ImportPlan> {
  const { dependencies, complex, table } = context;
  const parsed = parseApartments(table);
  const { docs } = await queryApartments(dependencies, complex.id).get();
  const byAccount = new Map(docs.map((document) => [document.get('accountKey'), document]));
  const byAddress = new Map(docs.map((document) => [document.get('addressKey'), document]));
  const storedIds = new Set(docs.map(({ id }) => id));
  const records: PlannedRecord[] = [];
  const errors: RowError[] = [...parsed.errors];
  const changes: Change[] = [];

  for (const row of parsed.records) {
    const { accountKey, addressKey } = getApartmentKeys(row);
    const accountMatch = byAccount.get(accountKey);
    const addressMatch = byAddress.get(addressKey);
    const snapshot = accountMatch ?? addressMatch;
    if (!snapshot) {
      const id = createStableId(complex.id, accountKey, addressKey);
      // An apartment that was imported with these details and later edited still has that id.
      records.push(
        planCreation(context, row, storedIds.has(id) ? createStableId(id, context.importId) : id),
      );
    } else if (accountMatch === addressMatch) {
      records.push({ ...row, apartmentId: snapshot.id, outcome: 'unchanged' });
    } else if (accountMatch && addressMatch) {
      errors.push(createAccountError(table.columns, row, 'accountOfOtherApartment'));
    } else if (
      !accountMatch &&
      stripLeadingZeros(snapshot.get('accountKey')) === stripLeadingZeros(accountKey)
    ) {
      const knownAccount = snapshot.data().accountNumber;
      errors.push(createAccountError(table.columns, row, 'accountZerosDiffer', { knownAccount }));
    } else {
      changes.push({ row, snapshot });
    }
  }

  const uniqueChanges = groupItems(changes, ({ snapshot }) => snapshot.id).flatMap((group) => {
    const [first, second] = group;
    if (!first || !second) return group;
    errors.push(
      createAccountError(table.columns, first.row, 'apartmentInOtherRow', {
        otherRowNumber: second.row.rowNumber,
      }),
      createAccountError(table.columns, second.row, 'apartmentInOtherRow', {
        otherRowNumber: first.row.rowNumber,
      }),
    );
    return [];
  });
  return { records: [...records, ...(await planChanges(context, uniqueChanges))], errors };
}

function planCreation(
  { dependencies, complex }: ImportContext,
  row: ApartmentRow,
  id: string,
): PlannedRecord {
  return {
    ...row,
    apartmentId: id,
    outcome: 'created',
    write: {
      documentCount: DOCUMENTS_PER_APARTMENT,
      addToBatch(batch) {
        const apartment = buildApartmentRecord(id, complex.id, row);
        batch.create(getReference(dependencies, APARTMENTS, id), apartment);
        updateLookups(batch, dependencies, APARTMENTS, { before: null, after: apartment });
      },
    },
  };
}

function groupByApartment<T extends { apartmentId: string }>(
  records: T[],
): Map<string | undefined, T[]> {
  return new Map(
    groupItems(records, (record) => record.apartmentId).map((group) => [
      group[0]?.apartmentId,
      group,
    ]),
  );
}

async function planChanges(
  { dependencies, user, complex }: ImportContext,
  changes: Change[],
): Promise<PlannedRecord[]> {
  const t = getTranslate(user.language);
  const describeApartment = (details: ApartmentDetails): string =>
    `${formatAddress(details, t)}, ${details.accountNumber}`;
  const allCopies = await listAddressCopies(
    dependencies,
    changes.map(({ snapshot }) => snapshot.id),
  );
  const memberships = groupByApartment(allCopies.memberships);
  const meters = groupByApartment(allCopies.meters);

  return changes.map(({ row, snapshot }) => {
    const { id, updateTime } = snapshot;
    const copies = { memberships: memberships.get(id) ?? [], meters: meters.get(id) ?? [] };
    return {
      ...row,
      apartmentId: id,
      outcome: 'changed',
      difference: {
        storedText: describeApartment(snapshot.data()),
        fileText: describeApartment(row),
      },
      write: {
        documentCount: DOCUMENTS_PER_APARTMENT + copies.memberships.length + copies.meters.length,
        addToBatch(batch) {
          const apartment = buildApartmentRecord(id, complex.id, row);
          batch.update(snapshot.ref, { ...apartment }, { lastUpdateTime: updateTime });
          updateLookups(batch, dependencies, APARTMENTS, {
            before: snapshot.data(),
            after: apartment,
          });
          updateAddressCopies(batch, dependencies, copies, row);
        },
      },
    };
  });
}
