import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

export function resolveProjectPath(...segments: string[]): string {
  return path.join(PROJECT_DIRECTORY, ...segments);
}
