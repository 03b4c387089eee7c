import type { Logbook } from '../../src/models/logbook';
import type { MemoryServices } from '../createMemoryServices';
import { createTestServices } from './createTestServices';

type FailureScenario<State> = {
  records: Partial<Logbook>;
  /** Returns a function that returns true once the operation has reached the failure. */
  injectFailure?: (services: MemoryServices, failureIndex: number) => () => boolean;
  runOperation: (services: MemoryServices) => Promise<unknown>;
  readState: (services: MemoryServices) => Promise<State>;
};

/**
 * Calls `runOperation` once for each of its writes, on new services in which only that write fails.
 * Returns the state after each call, grouped by how the call settled.
 */
export async function collectFailureOutcomes<State>({
  records,
  injectFailure = (services, failureIndex) => services.faults.rejectWriteAt(failureIndex),
  runOperation,
  readState,
}: FailureScenario<State>) {
  const outcomes: Record<'rejected' | 'fulfilled', State[]> = { rejected: [], fulfilled: [] };
  for (let failureIndex = 0; ; failureIndex += 1) {
    const services = await createTestServices(records);
    const wasFailureReached = injectFailure(services, failureIndex);
    const [{ status }] = await Promise.allSettled([runOperation(services)]);
    if (!wasFailureReached()) return outcomes;
    outcomes[status].push(await readState(services));
  }
}
