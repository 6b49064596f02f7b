import * as fc from 'fast-check';
import { closeClients, newSeller } from '../support/nodeClient';
import { recordsOf } from '../support/serverData';
import { playSchedule, schedules } from '../support/syncSchedules';
import { readDoc } from '../../src/domain/changes';

afterAll(closeClients);

test.each(fc.sample(schedules, { seed: 7, numRuns: 4 }))(
  'schedule %# holds on Firestore, under the rules',
  async (schedule) => {
    const { uid, backendFor } = await newSeller();
    const connect = (travel) =>
      Object.fromEntries(
        Object.entries(backendFor(uid)).map(([name, send]) => [
          name,
          (...args) =>
            travel()
              .then(() => send(...args))
              .then((reply) => travel().then(() => reply)),
        ]),
      );
    await playSchedule(schedule, connect, async (collection) =>
      (await recordsOf(uid, collection)).map((raw) => readDoc(collection, raw)),
    );
  },
);
