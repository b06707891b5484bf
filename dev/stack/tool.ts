import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import treeKill from 'tree-kill';
import type { Lifetime } from './lifetime';

const LINES_KEPT_FOR_ERRORS = 25;
/** A quoted line of source, which belongs to the message above it. */
const CODE_FRAME_LINE = /^[|> ]*\d* \|/;

export interface Tool {
  name: string;
  command: [string, ...string[]];
  cwd: string;
  env?: Record<string, string>;
  onLine?: (line: string) => void;
}

/** Runs a program to its end without showing its output, unless it fails. It ends with the lifetime. */
export async function runTool(lifetime: Lifetime, { name, command, cwd, env, onLine }: Tool): Promise<void> {
  lifetime.signal.throwIfAborted();
  const [program, ...args] = command;
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env } });
  lifetime.onStop(async () => {
    const { pid, exitCode, signalCode } = child;
    if (pid === undefined || exitCode !== null || signalCode !== null) return;
    // Nothing that these tools hold is worth saving, and Java runs outside their process group.
    await new Promise((resolve) => treeKill(pid, 'SIGKILL', resolve));
  });

  const lastLines: string[] = [];
  for (const output of [child.stdout, child.stderr]) {
    createInterface(output).on('line', (styled) => {
      const line = stripVTControlCharacters(styled);
      if (lastLines.push(line) > LINES_KEPT_FOR_ERRORS) lastLines.shift();
      if (!lifetime.signal.aborted) onLine?.(line);
    });
  }
  await once(child, 'close');
  if (child.exitCode !== 0) throw new Error(`${name} failed:\n${lastLines.join('\n')}`);
}

interface LastingTool extends Tool {
  readyLine: RegExp;
  /** `onLine` hears what follows the ready line, except for these. */
  routineLine?: RegExp;
  /** Says that the program is of no more use, although it keeps running. */
  fatalLine?: RegExp;
}

/** Starts a program that should keep running, and waits for the line that says it is ready. */
export function startTool(lifetime: Lifetime, tool: LastingTool): Promise<void> {
  return new Promise((resolve) => {
    let isReady = false;
    let isRoutine = false;
    const onLine = (line: string) => {
      if (tool.fatalLine?.test(line)) return lifetime.fail(new Error(`${tool.name} failed:\n${line}`));
      if (!CODE_FRAME_LINE.test(line)) isRoutine = tool.routineLine?.test(line) ?? false;
      if (isReady && !isRoutine && line.trim()) tool.onLine?.(line);
      isReady ||= tool.readyLine.test(line);
      if (isReady) resolve();
    };
    runTool(lifetime, { ...tool, onLine }).then(
      () => lifetime.fail(new Error(`${tool.name} stopped.`)),
      lifetime.fail,
    );
  });
}
