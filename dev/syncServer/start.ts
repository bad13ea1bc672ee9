import { MEMORY_SERVER_PORT } from './addresses';
import { startHttpServer } from './httpServer';
import { createMemoryServer } from './memoryServer';

void startHttpServer(createMemoryServer(), MEMORY_SERVER_PORT).then(({ url }) =>
  console.log(`The in-memory sync server is on ${url}. Select it in the preview's dev panel.`),
);
