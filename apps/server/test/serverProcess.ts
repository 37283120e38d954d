import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Starts a production entry on a free port. Rejects with its standard error if it exits first. */
export async function startServerProcess(nodeArguments: string[], variables: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      MAIL_FROM: 'Platesift <codes@platesift.test>',
      AUTH_SECRET: randomBytes(32).toString('hex'),
      ...variables,
    },
  });
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]);

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = line.match(/Server listening at ([^"]+)/)?.[1];
      if (address) resolve(address);
    });
    exit.then(([[exitCode], stderr]) => reject(new Error(`Exit code ${exitCode}: ${stderr}`)));
  });

  return {
    url,
    processId: child.pid,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [[exitCode]] = await exit;
      return exitCode;
    },
  };
}
