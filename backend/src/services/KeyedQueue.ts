/** Runs the tasks that share a key one after another, within this process. */
export class KeyedQueue {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  run<T>(key: string, task: () => Promise<T>): Promise<T> {
    const result = (this.lastTasks.get(key) ?? Promise.resolve()).then(task);
    const last = result.catch(() => undefined);
    this.lastTasks.set(key, last);
    void last.then(() => this.lastTasks.get(key) === last && this.lastTasks.delete(key));
    return result;
  }
}
