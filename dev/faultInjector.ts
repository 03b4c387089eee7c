import { AppError } from '../src/models/errors';

export const WRITE_FAILURE_MODES = ['fail', 'full'] as const;

type WriteFailureMode = (typeof WRITE_FAILURE_MODES)[number];
type WriteTarget = 'database' | 'keyValue' | 'file';

export type FaultInjector = ReturnType<typeof createFaultInjector>;

function createWriteError(mode: WriteFailureMode): Error {
  const message = `Injected write failure: mode=${mode}`;
  return mode === 'full' ? new AppError('storageFull', message) : new Error(message);
}

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Stand-ins await `interceptWrite` before each write, and `interceptRead` before each database read. */
export function createFaultInjector() {
  let writeInterceptor: ((target: WriteTarget) => Promise<void>) | null = null;
  let readInterceptor: (() => Promise<void>) | null = null;

  return {
    interceptWrite: (target: WriteTarget) => writeInterceptor?.(target),
    interceptRead: () => readInterceptor?.(),

    rejectWrites(mode: WriteFailureMode) {
      writeInterceptor = () => Promise.reject(createWriteError(mode));
    },

    /** Rejects only the write at `writeIndex`. The returned function returns true after that write. */
    rejectWriteAt(writeIndex: number): () => boolean {
      let writeCount = 0;
      writeInterceptor = async () => {
        writeCount += 1;
        if (writeCount === writeIndex + 1) throw createWriteError('fail');
      };
      return () => writeCount > writeIndex;
    },

    /** Suspends writes to `suspendedTarget` until the returned function is called. */
    suspendWrites(suspendedTarget: WriteTarget): () => void {
      const { promise, resolve } = createDeferred();
      writeInterceptor = async target => {
        if (target === suspendedTarget) await promise;
      };
      return resolve;
    },

    rejectReads() {
      readInterceptor = () => Promise.reject(new Error('Injected read failure: code=SQLITE_IOERR'));
    },

    /** Suspends database reads until the returned function is called. */
    suspendReads(): () => void {
      const { promise, resolve } = createDeferred();
      readInterceptor = () => promise;
      return resolve;
    },

    clearFaults() {
      writeInterceptor = null;
      readInterceptor = null;
    },
  };
}
