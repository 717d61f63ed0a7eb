import { readdirSync, readFileSync } from 'node:fs';

import { getIsolatedProjectId } from '@/tests/support/isolatedProjectId';

import { createCaseRunner } from './caseRunner';
import { RULE_CASES } from './cases';
import { ACCESS_TABLE } from './cases/accessTable';

const RULES = readFileSync('firestore.rules', 'utf8');

/** Matches `collection('name')`, and the paths `name/${id}` and `name/{id}`. */
const COLLECTION_PATTERN = /(?<=\.collection\(')\w+|(?<=['`])\w+(?=\/\$?\{)/g;

function listServerCollectionNames(): string[] {
  return readdirSync('functions/src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.ts$/.test(path))
    .flatMap(
      (path) => readFileSync(`functions/src/${path}`, 'utf8').match(COLLECTION_PATTERN) ?? [],
    );
}

const { hostname, port } = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
const runner = createCaseRunner(getIsolatedProjectId(), hostname, Number(port));

beforeAll(() => runner.loadRules(RULES));
afterAll(() => runner.close());

it('has an access row for each collection of the rules and the functions', () => {
  const ruleCollectionNames = RULES.match(/(?<=match \/)(?!databases)\w+/g) ?? [];

  expect(new Set(Object.keys(ACCESS_TABLE))).toEqual(
    new Set([...ruleCollectionNames, ...listServerCollectionNames()]),
  );
});

for (const ruleCase of RULE_CASES) {
  it(`${ruleCase.collectionName} ${ruleCase.title}`, async () => {
    expect(await runner.runCase(ruleCase)).toBe(ruleCase.isAllowed);
  });
}
