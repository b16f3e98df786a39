import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {SetupProblem, exitWith} from '@earshot/server/src/setupProblem';

import {DEMO_COMPANY_CODE, demoPhoneNumber} from './demo/logins';
import {projectPath} from './projectPath';

const SHIPPED_FOLDERS = ['server/dist', 'dashboard/dist', 'app/dist'];
const STAND_IN_SOURCE = /(^|\/)(dev|e2e|testing)\//;
const DEMO_LOGINS = [DEMO_COMPANY_CODE, demoPhoneNumber(0)];

function filesIn(folder: string): string[] {
  return readdirSync(projectPath(folder), {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

/** A source map lists every file that went into its bundle. */
function standInsListedBy(sourceMap: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return sources
    .map(source => source.replace(projectPath(), ''))
    .filter(source => !source.includes('node_modules/') && STAND_IN_SOURCE.test(source));
}

function problemsIn(folder: string): string[] {
  const files = filesIn(folder);
  const sourceMaps = files.filter(file => file.endsWith('.map'));
  if (sourceMaps.length === 0) {
    return [`${folder} has no source map to check`];
  }
  const logins = DEMO_LOGINS.filter(login =>
    files.some(file => readFileSync(file).includes(login)),
  );
  return [...sourceMaps.flatMap(standInsListedBy), ...logins].map(
    found => `${folder} holds ${found}`,
  );
}

const problems = SHIPPED_FOLDERS.flatMap(problemsIn);
if (problems.length > 0) {
  exitWith(new SetupProblem(problems.join('\n')));
}
console.log(`Nothing from dev/ is in ${SHIPPED_FOLDERS.join(', ')}.`);
