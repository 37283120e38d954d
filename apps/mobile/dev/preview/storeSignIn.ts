import axios from 'axios';
import { createAppRuntime } from '@/runtime/createAppRuntime';
import type { RuntimeServices } from '@/runtime/services';

/** Signs in and syncs without screens, so that the next runtime starts signed in as `email`. */
export async function storeSignIn(services: RuntimeServices, email: string): Promise<void> {
  const runtime = createAppRuntime(services);
  await runtime.auth.requestCode(email);
  const { data } = await axios.get<{ code: string }>(`${services.apiUrl}/dev/last-code`, {
    params: { email },
  });
  await runtime.auth.signIn(email, data.code);
  await runtime.refreshSession();
  runtime.dispose();
}
