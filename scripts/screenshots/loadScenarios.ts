import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { require as requireTypeScript } from 'tsx/cjs/api';

import type { Scenario, Scenarios } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

export interface Feature {
  name: string;
  scenarios: [name: string, scenario: Scenario][];
}

/** Loads the scenarios whose `feature/scenario` name contains a filter, or all without filters. */
export async function loadScenarios(filters: string[]): Promise<Feature[]> {
  const isSelected = (fullName: string): boolean =>
    filters.length === 0 || filters.some((filter) => fullName.includes(filter));

  const fileNames = await readdir(SCENARIO_DIRECTORY);
  return fileNames
    .map((fileName) => {
      const name = path.basename(fileName, '.ts');
      const filePath = path.join(SCENARIO_DIRECTORY, fileName);
      const scenarios: Scenarios = requireTypeScript(filePath, __filename).default;
      return {
        name,
        scenarios: Object.entries(scenarios).filter(([key]) => isSelected(`${name}/${key}`)),
      };
    })
    .filter((feature) => feature.scenarios.length > 0);
}
