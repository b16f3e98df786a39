/** Something that whoever runs the command has to put right. Its message says how. */
export class SetupProblem extends Error {}

/** Ends the process: with one line for a setup problem, and with the stack for a fault of ours. */
export function exitWith(error: unknown): never {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
}
