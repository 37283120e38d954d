import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import getPort from 'get-port';
import {
  DEV_SERVER_ENTRY_PATH,
  DEVICE_DIRECTORY,
  EXPO_ENVIRONMENT,
  PREVIEW_DIRECTORY,
} from './projects';

interface Ports {
  api: number;
  metro: number;
  preview: number;
}

async function main(): Promise<void> {
  const ports: Ports = {
    api: await choosePort('PORT', 3000),
    metro: await choosePort('METRO_PORT', 8081),
    preview: await choosePort('PREVIEW_PORT', 8082),
  };
  const expoEnvironment = {
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_DEV_API_PORT: ports.api,
    // Otherwise `expo start` downloads the React Native DevTools application.
    EXPO_UNSTABLE_HEADLESS: '1',
  };

  const { commands, result } = concurrently(
    [
      {
        name: 'api',
        command: `node --import tsx "${DEV_SERVER_ENTRY_PATH}"`,
        env: { PORT: ports.api },
      },
      {
        name: 'phone',
        command: `expo start --dev-client --port ${ports.metro}`,
        cwd: DEVICE_DIRECTORY,
        env: expoEnvironment,
      },
      {
        name: 'preview',
        command: `expo start --port ${ports.preview}`,
        cwd: PREVIEW_DIRECTORY,
        env: expoEnvironment,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  commands[0]?.stdout.subscribe((output) => {
    if (output.includes('API listening at')) printInstructions(ports);
  });

  // Each process has printed its own error by now.
  await result.catch(() => (process.exitCode = 1));
}

/** Uses the port in the variable, else `defaultPort`, else any free port. */
async function choosePort(variableName: string, defaultPort: number): Promise<number> {
  return Number(process.env[variableName]) || getPort({ port: defaultPort });
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

function printInstructions(ports: Ports): void {
  console.log(`
  Browser preview    http://localhost:${ports.preview}
  Development build  http://${getLanAddress()}:${ports.metro}
  API                http://localhost:${ports.api}

  Sign in as demo@platesift.test (three months of history) or new@platesift.test (onboarding).
  The sign-in code is printed here. Each app is bundled on first use. Press Ctrl+C to stop.
`);
}

await main();
