import { TaskQueue } from './taskQueue';

test('a task starts after the previous one has ended', async () => {
  const queue = new TaskQueue();
  const events: string[] = [];
  const runTask = async () => {
    events.push('start');
    await Promise.resolve();
    events.push('end');
  };

  await Promise.all([queue.enqueueTask(runTask), queue.enqueueTask(runTask)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a failed task rejects only its own caller', async () => {
  const queue = new TaskQueue();

  const outcomes = await Promise.allSettled([
    queue.enqueueTask(() => Promise.reject(new Error('Task failed.'))),
    queue.enqueueTask(() => Promise.resolve('second')),
  ]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
});
