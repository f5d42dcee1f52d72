import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const MAIN_PATH = join(__dirname, '../../server/src/main.ts');

/** The production entry point in a child process that has only the given environment variables. */
export class ServerProcess {
  /** Everything written to stdout and stderr so far. */
  output = '';
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcessWithoutNullStreams;

  constructor(environment: Record<string, string>) {
    // The working directory is not the repository root, so that a developer's .env is not loaded.
    this.child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
      cwd: __dirname,
      env: { NODE_ENV: 'production', PORT: '0', ...environment },
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.on('data', (chunk) => (this.output += String(chunk)));
    }
    this.exitCode = new Promise((resolve) => this.child.on('close', resolve));
  }

  waitForUrl(): Promise<string> {
    return this.waitForOutput(/(?<=listening at )http:[^"]+(?=")/);
  }

  /** Returns the first match of `pattern`, or throws if the process exits without printing one. */
  async waitForOutput(pattern: RegExp): Promise<string> {
    let hasExited = false;
    for (;;) {
      const match = pattern.exec(this.output);
      if (match) return match[0];
      if (hasExited) throw new Error(`Server exited without printing ${pattern}:\n${this.output}`);
      hasExited = await Promise.race([
        once(this.child.stdout, 'data').then(() => false),
        this.exitCode.then(() => true),
      ]);
    }
  }

  /** Sends SIGTERM, and returns the exit code. */
  terminate(): Promise<number | null> {
    this.child.kill('SIGTERM');
    return this.exitCode;
  }
}
