import { type Receipt, type User, userSchema } from '@platesift/domain/contracts/account';
import type { ApiClient } from './client';

export function sendReceipt(api: ApiClient, receipt: Receipt): Promise<User> {
  return api.sendRequest({ method: 'POST', url: '/receipts', data: receipt }, userSchema);
}
