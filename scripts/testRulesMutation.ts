import { readFileSync } from 'node:fs';

import { EMULATOR_PROJECT_ID } from '@/dev/emulators';
import { type CaseRunner, createCaseRunner } from '@/tests/rules/caseRunner';
import { RULE_CASES } from '@/tests/rules/cases';
import type { RuleCase } from '@/tests/rules/cases/ruleCase';

import { startEmulators } from './emulators/startEmulators';
import { listAffectedCollections } from './mutation/listAffectedCollections';
import { listMutants, type Mutant } from './mutation/listMutants';
import { resolveProjectPath } from './paths';
import { LOOPBACK_HOST } from './processes/ports';
import { runScript, ScriptError } from './processes/runScript';

const RULES = readFileSync(resolveProjectPath('firestore.rules'), 'utf8');

/** A selector is a mutant's ID, or a line number for every condition that starts on that line. */
function selectMutants(selectors: string[]): Mutant[] {
  const mutants = listMutants(RULES);
  if (selectors.length === 0) return mutants;
  return selectors.flatMap((selector) => {
    const matches = mutants.filter(({ id }) => id === selector || id.startsWith(`${selector}:`));
    if (matches.length === 0) throw new ScriptError(`No mutant has the ID or line ${selector}`);
    return matches;
  });
}

function selectCases(mutants: Mutant[]): RuleCase[] {
  const names = mutants.flatMap(({ offset }) => listAffectedCollections(RULES, offset));
  return RULE_CASES.filter(({ collectionName }) => names.includes(collectionName));
}

/** A case that fails with the original rules would kill every mutant. */
async function assertBaseline(runner: CaseRunner, ruleCases: RuleCase[]): Promise<void> {
  await runner.loadRules(RULES);
  const failures: string[] = [];
  for (const ruleCase of ruleCases) {
    const isAllowed = await runner.runCase(ruleCase);
    if (isAllowed !== ruleCase.isAllowed) failures.push(formatCase(ruleCase));
  }
  if (failures.length > 0) {
    throw new ScriptError(['These cases fail with the original rules:', ...failures].join('\n'));
  }
}

function formatCase({ collectionName, title }: RuleCase): string {
  return `${collectionName} ${title}`;
}

/**
 * Puts the likeliest failures first: cases that expect the opposite of the replacement, and among
 * them those whose title names a field of the condition.
 */
function sortCases(ruleCases: RuleCase[], { replacement, condition }: Mutant): RuleCase[] {
  const fieldNames = condition.match(/(?<=\.)\w+\b(?!\()/g) ?? [];
  function getRank({ isAllowed, title }: RuleCase): number {
    if (isAllowed === replacement) return 2;
    return fieldNames.some((fieldName) => title.includes(fieldName)) ? 0 : 1;
  }
  return [...ruleCases].sort((first, second) => getRank(first) - getRank(second));
}

async function findFailingCase(runner: CaseRunner, mutant: Mutant): Promise<RuleCase | null> {
  await runner.loadRules(mutant.rules);
  for (const ruleCase of sortCases(selectCases([mutant]), mutant)) {
    if ((await runner.runCase(ruleCase)) !== ruleCase.isAllowed) return ruleCase;
  }
  return null;
}

async function listSurvivors(runner: CaseRunner, mutants: Mutant[]): Promise<Mutant[]> {
  const survivors: Mutant[] = [];
  for (const mutant of mutants) {
    const failingCase = await findFailingCase(runner, mutant);
    console.log(`${mutant.id} ${failingCase ? `killed: ${formatCase(failingCase)}` : 'survived'}`);
    if (!failingCase) survivors.push(mutant);
  }
  return survivors;
}

runScript(async () => {
  const mutants = selectMutants(process.argv.slice(2));
  const emulators = await startEmulators({ runName: 'rules-mutation' });
  try {
    const runner = createCaseRunner(EMULATOR_PROJECT_ID, LOOPBACK_HOST, emulators.ports.firestore);
    await assertBaseline(runner, selectCases(mutants));
    const survivors = await listSurvivors(runner, mutants);

    console.log(`\n${survivors.length} of ${mutants.length} mutants survived`);
    for (const { id, condition } of survivors) console.log(`${id} ${condition}`);
    return survivors.length === 0 ? 0 : 1;
  } finally {
    await emulators.stop();
  }
});
