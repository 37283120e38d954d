import { once } from 'node:events';

export default async function stopTestServer() {
  const serverProcess = globalThis.testServerProcess;
  const wasRunning = serverProcess.kill();
  if (wasRunning) await once(serverProcess, 'exit');
}
