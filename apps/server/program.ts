import { existsSync } from 'node:fs';
import { SetupError } from './settings';

/** Runs the server or a command, with `.env` behind the environment. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
