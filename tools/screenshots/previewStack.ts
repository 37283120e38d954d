import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { type Browser, chromium } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';
import {
  DEV_SERVER_ENTRY_PATH,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  PREVIEW_DIRECTORY,
} from '../dev/projects';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** An exported preview, a dev API with a temporary database, and a browser. */
export interface PreviewStack {
  browser: Browser;
  previewUrl: string;
  apiUrl: string;
  close(): Promise<void>;
}

interface RunningServer {
  url: string;
  close(): Promise<unknown>;
}

export async function exportPreview(exportDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    },
  );
}

export async function startPreviewStack(exportDirectory: string): Promise<PreviewStack> {
  const executablePath = findChromium();
  const api = await startTemporaryApi();
  const preview = await serveDirectory(exportDirectory);
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--font-render-hinting=none', '--disable-lcd-text'],
  });

  return {
    browser,
    previewUrl: preview.url,
    apiUrl: api.url,
    async close() {
      await browser.close();
      await Promise.all([preview.close(), api.close()]);
    },
  };
}

function findChromium(): string {
  const path = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(
    Boolean,
  );
  if (!path) throw new Error(`PATH contains none of: ${CHROMIUM_COMMANDS.join(', ')}`);
  return path;
}

async function startTemporaryApi(): Promise<RunningServer> {
  const apiProcess = spawn(
    process.execPath,
    ['--import', 'tsx', DEV_SERVER_ENTRY_PATH, '--temporary'],
    {
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  process.once('exit', () => apiProcess.kill());

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(apiProcess.stdout).on('line', (line) => {
      const printedUrl = /^API listening at (\S+)/.exec(line)?.[1];
      if (printedUrl) resolve(printedUrl);
    });
    apiProcess.once('exit', (code) => reject(new Error(`The dev API exited with code ${code}`)));
  });
  return { url, close: async () => apiProcess.kill() && once(apiProcess, 'exit') };
}

async function serveDirectory(directory: string): Promise<RunningServer> {
  const server = createServer(sirv(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => once(server.close(), 'close') };
}
