import type { AxiosRequestConfig } from 'axios';
import { type Clock, type DeviceStorage, DesignLibrary, transportOver } from '../../frontend/services/sync';
import { type Design, isRefusal, newId } from '@planner/plan/model';

export type Send = (request: AxiosRequestConfig) => Promise<{ status: number; data: unknown }>;

/** By the global, since this file also runs on Hermes. */
const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

export class MemoryStorage implements DeviceStorage {
  readonly values = new Map<string, string>();
  /** Throws to refuse a write. */
  beforeWrite: (key: string, value?: string) => void = () => undefined;

  get chars() {
    return [...this.values].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  getAllKeys = async () => [...this.values.keys()];
  getItem = async (key: string) => this.values.get(key) ?? null;

  setItem = async (key: string, value: string) => {
    this.beforeWrite(key, value);
    this.values.set(key, value);
  };

  removeItem = async (key: string) => {
    this.beforeWrite(key);
    this.values.delete(key);
  };
}

/** Time passes only when it is told to. */
export class ManualClock implements Clock {
  private elapsedMs = 0;
  private readonly timers = new Set<{ dueMs: number; task: () => void }>();

  constructor(public startMs = Date.now()) {}

  nowMs = () => this.startMs + this.elapsedMs;

  get nextDelayMs() {
    return Math.min(...[...this.timers].map(({ dueMs }) => dueMs - this.elapsedMs));
  }

  after(delayMs: number, task: () => void) {
    const timer = { dueMs: this.elapsedMs + delayMs, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  advance(ms: number) {
    this.elapsedMs += ms;
    for (const timer of [...this.timers]) if (timer.dueMs <= this.elapsedMs && this.timers.delete(timer)) timer.task();
  }
}

/** The app's real sync module and transport, with storage, network and time in a test's hands. */
export class Device {
  readonly notices: string[] = [];
  library!: DesignLibrary;
  private kill = () => {};
  private requestsUnderWay = 0;

  constructor(
    private readonly userId: string,
    public send: Send,
    readonly storage = new MemoryStorage(),
    readonly clock = new ManualClock(),
    private readonly nextId = newId,
  ) {
    this.start();
  }

  /** The running app stops dead, as when it is killed: nothing that it began goes any further. */
  stop() {
    this.kill();
  }

  async restart() {
    this.stop();
    this.start();
    await this.library.ready;
  }

  async open(id: string): Promise<Design> {
    const design = await this.library.open(id);
    if (isRefusal(design)) throw new Error(design.refused);
    return design;
  }

  /** Resolves when it has no request under way, and is about to make none. */
  async idle() {
    do await nextTurn();
    while (this.requestsUnderWay > 0);
  }

  names() {
    return this.library
      .summaries()
      .map(({ name }) => name)
      .sort();
  }

  private counted: Send = (request) => {
    this.requestsUnderWay++;
    return this.send(request).finally(() => this.requestsUnderWay--);
  };

  private start() {
    let isAlive = true;
    this.kill = () => (isAlive = false);
    const whileAlive =
      <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
      (...args: Args) =>
        isAlive ? call(...args) : new Promise<Result>(() => {});
    const { getAllKeys, getItem, setItem, removeItem } = this.storage;
    this.library = new DesignLibrary({
      userId: this.userId,
      storage: { getAllKeys, getItem, setItem: whileAlive(setItem), removeItem: whileAlive(removeItem) },
      transport: transportOver(whileAlive((request) => this.counted(request))),
      clock: this.clock,
      newId: this.nextId,
      notify: (message) => void this.notices.push(message),
    });
  }
}
