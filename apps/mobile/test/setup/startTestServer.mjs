import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_ENTRY_PATH = fileURLToPath(new URL('../../../server/test/main.ts', import.meta.url));

/** Starts one API server, with its own database, for all test files. */
export default async function startTestServer() {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', SERVER_ENTRY_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.testServerProcess = serverProcess;
  process.once('exit', () => serverProcess.kill());

  const firstLine = await new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).once('line', resolve);
    serverProcess.once('exit', (code) => reject(new Error(`Test server exited with code ${code}`)));
  });
  process.env.TEST_SERVER_URL = JSON.parse(firstLine).url;
}
