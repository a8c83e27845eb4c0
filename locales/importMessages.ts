import type { TFunction } from 'i18next';

import type { MappingProblem, RowError } from '@/domain/import';

export function describeRowError({ reason, params }: RowError, t: TFunction): string {
  return t(`imports.rowErrors.${reason}`, { replace: params });
}

export function describeMappingProblem(problem: MappingProblem, t: TFunction): string {
  const field = 'field' in problem ? t(`imports.roles.${problem.field}`) : '';
  return t(`imports.mappingProblems.${problem.reason}`, { replace: { ...problem, field } });
}
