// The server of the phone app's tests. Prints `{"url": …}` when ready; SIGTERM drops its database.
import { registerLastCodeRoute } from '../dev/fakeMailer';
import { seedSampleVenues } from '../dev/sampleVenues';
import { closeOnSignal } from '../src/shutdown';
import { registerControlRoutes } from './controlRoutes';
import { createTestApp } from './testApp';

const { app, database, mailer, close } = await createTestApp();
closeOnSignal(app, close);
registerLastCodeRoute(app, mailer);
registerControlRoutes(app, database);
await seedSampleVenues(database, Date.now());

console.log(JSON.stringify({ url: await app.listen({ host: '127.0.0.1', port: 0 }) }));
