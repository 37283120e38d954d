import type { Role } from './vocabulary/types';

/** Terms that name a grain, or gluten itself. */
export const GRAIN_ROLES: Role[] = ['wheat', 'barley', 'rye', 'oats', 'gluten'];

/** Foods that imply a gluten grain without naming one. */
export const IMPLIED_SOURCE_ROLES: Role[] = [
  'milledProduct',
  'wheatFood',
  'barleyFood',
  'genericCereal',
  'unspecifiedSource',
];

export const SOURCE_ROLES = [...GRAIN_ROLES, ...IMPLIED_SOURCE_ROLES];

export const NEGATOR_ROLES: Role[] = ['negator', 'listNegator'];

export const ADVISORY_ROLES: Role[] = ['advisory', 'advisoryContext'];
