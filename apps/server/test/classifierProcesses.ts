import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';

/** Starts observing child processes, and returns a getter for the newest classifier process. */
export function observeClassifierProcesses(): () => ChildProcess {
  const children: ChildProcess[] = [];
  subscribe('child_process', (message) => {
    children.push((message as { process: ChildProcess }).process);
  });

  return () => {
    const child = children.findLast(({ spawnargs }) => spawnargs.join().includes('foodClassifier'));
    if (!child) throw new Error('No classifier process has been started');
    return child;
  };
}
