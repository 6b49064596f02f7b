export const DEV_PORT = 8081;

const SERVERS = [
  'app',
  'auth',
  'firestore',
  'firestoreSocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'standIns',
  'smtp',
] as const;

export type Addresses = ReturnType<typeof addressesAt>;

/** Every server's port follows the app's, so that dev, tests and the benchmark can run side by side. */
export function addressesAt(host: string, appPort: number) {
  const ports = Object.fromEntries(SERVERS.map((name, index) => [name, appPort + index])) as Record<
    (typeof SERVERS)[number],
    number
  >;
  const projectId = `demo-shelfwren-${appPort}`;
  return {
    host,
    ports,
    projectId,
    app: `http://localhost:${appPort}`,
    auth: `http://${host}:${ports.auth}`,
    functions: `http://${host}:${ports.functions}/${projectId}/us-central1`,
    standIns: `http://${host}:${ports.standIns}`,
    media: `http://${host}:${ports.standIns}/media`,
  };
}
