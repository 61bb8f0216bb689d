import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '../run-command';

interface Evaluator {
  answerCases(cases: unknown[], casesPath: string): Promise<unknown[]>;
}

// Imported on demand, so that only `photos` loads the recognition models.
const EVALUATOR_LOADERS = new Map<string, () => Promise<Evaluator>>([
  ['photos', () => import('./photos')],
  ['lines', () => import('./lines')],
  ['matching', () => import('./matching')],
  ['diets', () => import('./diets')],
  ['names', () => import('./names')],
  ['meals', () => import('./meals')],
]);

const USAGE = `Usage: npm run eval -- <${[...EVALUATOR_LOADERS.keys()].join('|')}> CASES.json ANSWERS.json`;

/** npm runs scripts in the package root, and passes the caller's directory as INIT_CWD. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

async function readCases(casesPath: string): Promise<unknown[]> {
  const text = await readFile(casesPath, 'utf8');
  try {
    const cases: unknown = JSON.parse(text);
    if (Array.isArray(cases)) return cases;
  } catch (error) {
    throw new Error(`${casesPath} is not valid JSON: ${String(error)}`);
  }
  throw new Error(`${casesPath} must contain a JSON array of cases.`);
}

async function runEvaluation([kind, casesArgument, answersArgument]: string[]): Promise<void> {
  if (!kind || !casesArgument || !answersArgument) throw new Error(USAGE);
  const loadEvaluator = EVALUATOR_LOADERS.get(kind);
  if (!loadEvaluator) throw new Error(`Unknown kind "${kind}". ${USAGE}`);

  const casesPath = resolveArgumentPath(casesArgument);
  const answersPath = resolveArgumentPath(answersArgument);
  if (casesPath === answersPath) throw new Error('ANSWERS.json must differ from CASES.json.');

  const cases = await readCases(casesPath);
  const evaluator = await loadEvaluator();
  const answers = await evaluator.answerCases(cases, casesPath);

  await mkdir(path.dirname(answersPath), { recursive: true });
  await writeFile(answersPath, `${JSON.stringify(answers, null, 2)}\n`);
  console.log(`Wrote ${answers.length} answers to ${answersPath}`);
}

runCommand(() => runEvaluation(process.argv.slice(2)));
