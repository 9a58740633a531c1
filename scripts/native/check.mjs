// Checks the phone projects as far as that can be done without either SDK.
// Name some checks to run only those: `npm run check:native -- syntax`.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {autolinking} from './autolinking.mjs';
import {bundles} from './bundles.mjs';
import {codegen} from './codegen.mjs';
import {membership} from './membership.mjs';
import {settings} from './settings.mjs';
import {syntax} from './syntax.mjs';

// Each takes a scratch folder and yields the problems that it finds.
const checks = {syntax, membership, settings, autolinking, codegen, bundles};

const named = process.argv.slice(2);
const scratch = mkdtempSync(join(tmpdir(), 'check-native-'));
for (const name of named.length > 0 ? named : Object.keys(checks)) {
  const problems = [];
  try {
    for (const problem of checks[name](scratch)) {
      problems.push(problem);
    }
  } catch (error) {
    problems.push(error.message);
  }
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${name}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}
rmSync(scratch, {recursive: true});
