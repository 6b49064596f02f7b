import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import type { Stack } from '../run/environment';
import { chatCompletions } from './ai';
import { createDrive } from './drive';
import { createEbay } from './ebay';
import { faults } from './faults';
import { homePage } from './homePage';
import { startInbox } from './inbox';
import { mediaServer } from './media';
import { productSources } from './sources';

/** Every outside service that the functions use, speaking its real protocol. */
export async function startStandIns(stack: Stack): Promise<void> {
  const mail = await startInbox(stack);
  const ebay = createEbay(stack);
  const drive = createDrive(stack);
  const state = { mail, listings: ebay.listings, drive: drive.files };

  const app = express()
    .use(cors({ maxAge: 600 }), express.raw({ type: () => true, limit: '12mb' }), faults())
    .get('/', (_, response) => response.send(homePage(state)))
    .get('/state', (_, response) => response.json(state))
    .use('/media', mediaServer(stack))
    .use('/ai/v1', chatCompletions())
    .use('/ebay', ebay.router)
    .use(productSources(stack), drive.router);
  await once(app.listen(stack.addresses.ports.standIns, stack.bindTo), 'listening');
}
