import { Fault } from '../../src/types/fault';

const copy = (value) => JSON.parse(JSON.stringify(value));

/** One account's Firestore, in memory. `travel` runs before each request and each reply, and may wait or throw. */
export function createMemoryServer(records = {}, user = { rev: 0, changed: {} }) {
  const docs = new Map(Object.entries(records));
  const head = copy(user);
  const watchers = new Set();
  const all = (collection) =>
    [...docs].filter(([key]) => key.startsWith(`${collection}/`)).map(([, doc]) => doc);

  const server = {
    docs,
    refuses: (_doc) => false,
    live: (collection) => all(collection).filter(({ deleted }) => !deleted),
    connect: (travel = async () => {}) => ({
      readHead: () => travel().then(() => copy(head)),
      watchHead(onChange) {
        watchers.add(onChange);
        return () => watchers.delete(onChange);
      },
      async readPage(collection, after, size) {
        await travel();
        const page = all(collection)
          .filter(({ rev, id }) => rev > after.rev || (rev === after.rev && after.id && id > after.id))
          .sort((a, b) => a.rev - b.rev || (a.id < b.id ? -1 : 1))
          .slice(0, size)
          .map((doc) => ({ collection, id: doc.id, raw: copy(doc) }));
        return travel().then(() => page);
      },
      async transact(refs, plan) {
        await travel();
        const found = refs.filter(({ collection, id }) => docs.has(`${collection}/${id}`));
        const { rev } = head;
        const writes = plan(
          copy(head),
          found.map(({ collection, id }) => ({ collection, id, raw: copy(docs.get(`${collection}/${id}`)) })),
        );
        if (!writes.length) return;
        await travel();
        if (head.rev !== rev) throw new Fault('conflict');
        if (writes.some(({ after }) => server.refuses(after))) throw new Fault('refused');
        head.rev += 1;
        for (const { collection, id, after } of writes) {
          docs.set(`${collection}/${id}`, copy(after));
          head.changed[collection] = head.rev;
        }
        watchers.forEach((onChange) => onChange(copy(head)));
        await travel();
      },
    }),
  };
  return server;
}
