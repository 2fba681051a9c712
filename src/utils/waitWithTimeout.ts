/** Settles with `task`, or resolves after `timeoutMs` and leaves `task` running. */
export function waitWithTimeout(task: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    void task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
