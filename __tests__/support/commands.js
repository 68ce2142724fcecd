import { spawnSync } from 'node:child_process';
import { connectBackend, createProjectId } from './backend';

/**
 * `connectBackend` to a project that only this test file uses. `runCommand(...arguments)` runs
 * `scriptPath` on that project, and returns its `{ status, stdout, stderr }`.
 */
export function setUpCommand(scriptPath) {
  const projectId = createProjectId();
  const runCommand = (...commandArguments) =>
    spawnSync(process.execPath, [scriptPath, '--project', projectId, ...commandArguments], { encoding: 'utf8' });
  return { ...connectBackend(projectId), runCommand };
}
