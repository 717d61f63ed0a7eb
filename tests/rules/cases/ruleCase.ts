import { inspect } from 'node:util';

import { serverTimestamp } from 'firebase/firestore/lite';

import { type Caller, CALLERS, type Documents } from './fixture';

export type Fields = Record<string, unknown>;

export interface RuleRequest {
  operation: 'get' | 'list' | 'create' | 'update' | 'delete';
  /** A document's path. `list` queries its collection, and `create` finds it missing. */
  path: string;
  /** The fields to write, or the equality filters of a `list`. */
  fields?: object;
  /** Defaults to the owner. */
  caller?: Caller;
  /** Overrides of the fixture. */
  documents?: Documents;
}

/** Plain data, so that jest and the mutation script run the same cases. */
export interface RuleCase extends RuleRequest {
  title: string;
  collectionName: string;
  caller: Caller;
  isAllowed: boolean;
}

export const UPDATE_TIMESTAMP = { updatedAt: serverTimestamp() };
export const CREATE_TIMESTAMPS = { ...UPDATE_TIMESTAMP, createdAt: serverTimestamp() };

export function buildCase(isAllowed: boolean, description: string, request: RuleRequest): RuleCase {
  const collectionName = request.path.replace(/\/.*/, '');
  const title = `${isAllowed ? 'allows' : 'denies'} ${request.operation} ${description}`;
  return { caller: CALLERS.owner, ...request, title, collectionName, isAllowed };
}

export function allowRequest(description: string, request: RuleRequest): RuleCase {
  return buildCase(true, description, request);
}

export function denyRequest(description: string, request: RuleRequest): RuleCase {
  return buildCase(false, description, request);
}

export interface FieldVariants {
  valid?: Fields[];
  invalid?: Fields[];
}

function formatFields(fields: Fields): string {
  const options = { breakLength: Infinity, compact: true, maxStringLength: 16 };
  return inspect(fields, options).slice(0, 120);
}

/** Returns one case for each variant, whose fields override those of the allowed `request`. */
export function buildFieldCases(request: RuleRequest, ...variants: FieldVariants[]): RuleCase[] {
  const buildFieldCase = (isAllowed: boolean, fields: Fields): RuleCase =>
    buildCase(isAllowed, `with ${formatFields(fields)}`, {
      ...request,
      fields: { ...request.fields, ...fields },
    });
  return variants.flatMap(({ valid = [], invalid = [] }) => [
    ...valid.map((fields) => buildFieldCase(true, fields)),
    ...invalid.map((fields) => buildFieldCase(false, fields)),
  ]);
}
