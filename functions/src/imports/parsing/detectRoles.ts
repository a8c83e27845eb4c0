import type { ColumnRole, ImportKind } from '@/domain/import';

import { type Cell, getCellText, isBlankCell } from './cells';
import { getHeaderRole } from './headerNames';
import { parseAmountCell } from './values';

/** Proposes a role for each column, from its header and, for an unfamiliar header, from `sampleRows`. */
export function detectRoles(
  kind: ImportKind,
  headers: string[],
  sampleRows: Cell[][],
): ColumnRole[] {
  const roles = headers.map((header, index) => {
    const role = getHeaderRole(kind, header);
    if (role !== 'unknown') return role;
    const cells = sampleRows.map((row) => row[index] ?? '').filter((cell) => !isBlankCell(cell));
    // A column without values is a margin, unless its header may name a charge of later rows.
    const mayBeCharge = cells.length > 0 ? cells.some(isNumeric) : header !== '';
    return mayBeCharge ? 'unknown' : 'ignored';
  });
  if (kind !== 'bills') return roles;
  if (roles.includes('service'))
    return replaceRole(replaceRole(roles, 'unknown', 'ignored'), 'charge', 'unknown');
  return resolveUnknownColumns(selectTotalColumn(roles), sampleRows);
}

function replaceRole(roles: ColumnRole[], oldRole: ColumnRole, newRole: ColumnRole): ColumnRole[] {
  return roles.map((role) => (role === oldRole ? newRole : role));
}

function isNumeric(cell: Cell): boolean {
  return parseAmountCell(cell) !== null || /^-?\d+[.,]\d+$/.test(getCellText(cell));
}

/** Without a service column, "Amount" is the total, or a subtotal beside it. Two totals are left to staff. */
function selectTotalColumn(roles: ColumnRole[]): ColumnRole[] {
  if (!roles.includes('total')) return replaceRole(roles, 'amount', 'total');
  return replaceRole(roles, 'amount', roles.includes('charge') ? 'ignored' : 'unknown');
}

/** Unfamiliar columns are charges when the total includes them. Without a total, staff decide. */
function resolveUnknownColumns(roles: ColumnRole[], rows: Cell[][]): ColumnRole[] {
  if (!roles.includes('total')) return roles;
  const withCharges = replaceRole(roles, 'unknown', 'charge');
  const withoutCharges = replaceRole(roles, 'unknown', 'ignored');
  const balancedCount = countBalancedRows(withCharges, rows);
  const balancedCountWithout = countBalancedRows(withoutCharges, rows);
  if (balancedCountWithout > balancedCount) return withoutCharges;
  return balancedCount > 0 ? withCharges : roles;
}

function countBalancedRows(roles: ColumnRole[], rows: Cell[][]): number {
  const sumColumns = (row: Cell[], role: ColumnRole): number =>
    row.reduce<number>(
      (sum, cell, index) => (roles[index] === role ? sum + (parseAmountCell(cell) ?? 0) : sum),
      0,
    );
  return rows.filter(
    (row) =>
      sumColumns(row, 'total') !== 0 && sumColumns(row, 'charge') === sumColumns(row, 'total'),
  ).length;
}
