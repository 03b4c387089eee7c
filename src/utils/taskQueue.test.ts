import { createTaskQueue } from './taskQueue';

it('starts a task after the previous task settles', async () => {
  const enqueueTask = createTaskQueue();
  const completedTasks = [];

  await Promise.all([
    enqueueTask(() => new Promise(setImmediate).then(() => completedTasks.push('slow'))),
    enqueueTask(async () => completedTasks.push('fast')),
  ]);

  expect(completedTasks).toEqual(['slow', 'fast']);
});

it('runs the next task after a rejection', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('Write failed'))),
    enqueueTask(async () => 2),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
});
