import * as fc from 'fast-check';
import { createMemoryServer } from '../support/memoryServer';
import { playSchedule, schedules } from '../support/syncSchedules';

test('1,000 schedules of two devices under faults lose nothing and count nothing twice', () =>
  fc.assert(
    fc.asyncProperty(schedules, (schedule) => {
      const server = createMemoryServer();
      return playSchedule(schedule, server.connect, server.live);
    }),
    { seed: Number(process.env.SEED ?? 2027), numRuns: 1000 },
  ));
