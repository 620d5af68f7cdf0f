import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { TASKS } from './tasks';

const USAGE = 'Usage: npm run evaluate -- <caseDirectory> [--output <file>]';

function readCases(filePath) {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => JSON.parse(line));
}

async function runTask(task, cases) {
  const results = [];
  for (const testCase of cases) {
    const { id, expected } = testCase;
    results.push({ id, expected, actual: await task.getActual(testCase) });
  }
  return results;
}

function writeResults(filePath, results) {
  const lines = results.map(
    ({ id, actual }) => `${JSON.stringify({ id, actual })}\n`,
  );
  writeFileSync(filePath, lines.join(''));
}

async function runEvaluation() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' } },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const [caseDirectory] = positionals;
  const getCasePath = task => path.join(caseDirectory, `${task.name}.jsonl`);
  const tasks = TASKS.filter(task => existsSync(getCasePath(task)));
  if (tasks.length === 0) {
    throw new Error(`No case files in caseDirectory ${caseDirectory}`);
  }

  const allResults = [];
  for (const task of tasks) {
    const results = await runTask(task, readCases(getCasePath(task)));
    console.log(`${task.name.padEnd(10)} ${task.formatScore(results)}`);
    allResults.push(...results);
  }
  if (values.output) {
    writeResults(values.output, allResults);
  }
}

runEvaluation().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
