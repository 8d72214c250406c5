import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { approve } from './command/approve';
import { draw } from './command/draw';
import { releaseDrafts } from './command/release';
import { writeReviewSheet } from './command/review';
import { rangeOfAct, subjectsOf, type Subject } from './command/subjects';

const USAGE = `Usage: npm run art -- <draw | approve | sheet> <17 | 11-20 | --act 2 | path/to/scene.ts>... [--season 1]

  draw     writes the picture and its proofs to art/out, and names its weak pieces
  approve  draws a chapter and, if it is fair, files it under content/
  sheet    writes a labelled contact sheet to art/out

npm run art -- release  moves the drafts whose pictures are approved to letters/`;

const say = (line: string) => console.log(`  ${line}`);

function fail(error: unknown): void {
  process.exitCode = 1;
  if (!(error instanceof Error)) return console.error(error);
  console.error(error.message);
  // The painter needs the lines of the scene and its motifs, not those of the workshop or of Node.
  const frames = (error.cause instanceof Error ? error.cause : error).stack?.split('\n') ?? [];
  const own = frames.filter((line) => /^\s+at .*\.m?ts:/.test(line) && !/art\/(medium|command|cli)/.test(line));
  for (const line of own) console.error(line);
}

function countingNumber(option: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${option} takes a number from 1 up, not "${text}".`);
  return Number(text);
}

async function drawAndApprove(subject: Subject): Promise<void> {
  if (!subject.contentFolder) throw new Error('Only a chapter can be approved: give its number.');
  const verdict = await approve(subject.contentFolder, subject.name, await draw(subject, say));
  if (verdict.kind === 'refused') throw new Error(`${subject.name} is refused. ${verdict.reason}`);
  say(`approved: ${verdict.files.join(' ')}`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { act: { type: 'string', multiple: true, default: [] }, season: { type: 'string', default: '1' } },
  });
  const [command = '', ...words] = positionals;
  const season = countingNumber('season', values.season);
  if (command === 'release') return say(`released ${releaseDrafts(`content/season-${season}`)} letters`);
  const acts = values.act.map((act) => rangeOfAct(countingNumber('act', act)));
  const subjects = [...words, ...acts].flatMap((word) => subjectsOf(word, season));
  if (!['draw', 'approve', 'sheet'].includes(command) || subjects.length === 0) throw new Error(USAGE);
  if (command === 'sheet') return console.log(await writeReviewSheet(subjects));
  for (const [index, subject] of subjects.entries()) {
    console.log(`[${index + 1}/${subjects.length}] ${subject.sceneFile ?? subject.name}`);
    await (command === 'draw' ? draw(subject, say) : drawAndApprove(subject)).catch(fail);
  }
}

// Marks nest deeply, and a shorter trace would stop before it reached the scene's own line.
Error.stackTraceLimit = 60;
// At this size, more threads cost more than they save.
sharp.concurrency(1);
// A reader that stops early, such as `head`, must not cut an approval short.
process.stdout.on('error', () => undefined);
main().catch(fail);
