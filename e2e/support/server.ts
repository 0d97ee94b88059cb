import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The build in this checkout, unless an installed copy is being tried. */
const PROGRAM = process.env.PLANNER_COMMAND ?? join(__dirname, '../../dist/server/main.js');

/** The built server in a process of its own, on a free port, with an empty data folder. */
export class RunningServer {
  readonly dataDir = mkdtempSync(join(tmpdir(), 'planner-'));
  url = '';
  process?: ChildProcess;

  constructor(private readonly env: Record<string, string> = {}) {}

  /** After a stop, it comes back on the same port with the same data. */
  async start(): Promise<this> {
    const PORT = this.url ? new URL(this.url).port : '0';
    const child = spawn(process.execPath, [PROGRAM], {
      cwd: this.dataDir,
      env: { PATH: process.env.PATH, PORT, DATA_DIR: this.dataDir, ...this.env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.process = child;
    this.url = await new Promise((resolve, reject) => {
      child.once('exit', (code) => reject(new Error(`The server stopped with code ${code}.`)));
      child.stdout.on('data', (text) => {
        const address = /http:\/\/localhost:\d+/.exec(String(text));
        if (address) resolve(address[0]);
      });
    });
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.process?.kill(signal)) await once(this.process, 'exit');
    this.process = undefined;
  }

  async remove(): Promise<void> {
    await this.stop();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
