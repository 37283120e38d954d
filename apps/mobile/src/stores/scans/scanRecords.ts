import type { Session } from '../../runtime/session';
import type { LocalRecord } from '../localRecord';

export type Scan = LocalRecord<'scans'>;

export function getScan({ records }: Pick<Session, 'records'>, scanId: string): Scan | undefined {
  return records.state.getState().scans.records.get(scanId);
}

export function listScans({ records }: Pick<Session, 'records'>): Scan[] {
  return [...records.state.getState().scans.records.values()];
}
