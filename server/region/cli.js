// `npm run region`: imports an extract and its terrain into DATA_DIR.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { readSettings, SettingsError } from '../settings.js';
import { isUrl } from './download.js';
import { importRegion } from './importRegion.js';
import { RegionError } from './RegionError.js';
import { hasRegion, regionFileIn } from './regionFile.js';

const USAGE = `Usage: npm run region -- EXTRACT [--terrain SOURCE] [--name NAME]

  EXTRACT           An .osm.pbf file, as a path or an address.
  --terrain SOURCE  A folder of SRTM .hgt or .hgt.gz files, or an address in which
                    {tile} stands for a name such as N47E009, and {lat} for N47.
  --name NAME       The region's name. It is taken from the file's name otherwise.`;

const OPTIONS = {
  terrain: { type: 'string' },
  name: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};

const print = (text) => process.stdout.write(`${text}\n`);

/** npm runs scripts in the project's root, and keeps the folder that the user was in as INIT_CWD. */
function resolveSource(source) {
  return !source || isUrl(source) ? source : path.resolve(process.env.INIT_CWD ?? '.', source);
}

/** Prints a line for each stage. A terminal also sees its percentage count up. */
function createProgressPrinter() {
  let shownStage;
  return ({ stage, share }) => {
    if (stage !== shownStage) {
      print(`${stage}…`);
    } else if (process.stdout.isTTY) {
      process.stdout.moveCursor(0, -1);
      print(`${stage}… ${Math.floor(share * 100)}%`);
    }
    shownStage = stage;
  };
}

function printSummary({ info, counts, warnings }, dataDir) {
  print(
    `\nImported ${info.name} into ${regionFileIn(dataDir)} in ${process.uptime().toFixed(1)} s`,
  );
  for (const [key, count] of Object.entries(counts)) {
    const words = key.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
    print(`${count.toLocaleString('en').padStart(13)} ${words}`);
  }
  for (const warning of warnings) print(`\n${warning}`);
  print('\nStart or restart `npm run dev` or `npm run server` to use it.');
}

/** Faults of the input or the machine are told in words. Only a bug gets a stack. */
function explain(error) {
  const { code = '', message } = error;
  if (code.startsWith('ERR_PARSE_ARGS')) return `${message}\n\n${USAGE}`;
  if (code === 'ENOSPC' || code === 'SQLITE_FULL') return 'The disk that holds DATA_DIR is full.';
  if (error.syscall === 'mkdir') return `DATA_DIR must be a folder to write in (${message}).`;
  const isExpected = error instanceof RegionError || error instanceof SettingsError;
  return isExpected || error.syscall ? message : error.stack;
}

let dataDir;
try {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) {
    print(USAGE);
  } else {
    if (positionals.length !== 1) throw new RegionError(USAGE);
    ({ dataDir } = readSettings(process.env));
    const result = await importRegion({
      extract: resolveSource(positionals[0]),
      terrain: resolveSource(values.terrain),
      name: values.name,
      dataDir,
      onProgress: createProgressPrinter(),
    });
    printSummary(result, dataDir);
  }
} catch (error) {
  console.error(explain(error));
  if (dataDir && hasRegion(dataDir)) console.error('The previous region is unchanged.');
  process.exitCode = 1;
}
