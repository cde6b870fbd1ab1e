import { buildEngine } from '../buildEngine';
import { SUBCOMMANDS } from './subcommands';

function getUsage(): string {
  const lines = [...SUBCOMMANDS].map(
    ([name, { parameterNames }]) => `  npm run engine -- ${name} ${parameterNames.join(' ')}`,
  );
  return ['Usage:', ...lines].join('\n');
}

async function runCommandLine([name, ...values]: string[]): Promise<void> {
  const subcommand = SUBCOMMANDS.get(name);
  if (!subcommand || values.length !== subcommand.parameterNames.length) {
    throw new Error(getUsage());
  }
  buildEngine();
  // Importing this module loads the library, which must have been built.
  const { runWithFileEngine } = await import('../fileEngine');
  // npm changes to the project's directory; relative paths mean the caller's.
  process.chdir(process.env.INIT_CWD ?? '.');
  const lines = await runWithFileEngine((fileEngine) => subcommand.run(fileEngine, values));
  if (lines) process.stdout.write(lines.map((line) => `${line}\n`).join(''));
}

runCommandLine(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
