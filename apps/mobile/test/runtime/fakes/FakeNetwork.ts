import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { NetworkMonitor } from '../../../src/runtime/services';

/** Handles a request instead of the server. `forwardRequest` sends it to the server. */
type RequestHandler = (
  forwardRequest: () => Promise<AxiosResponse>,
) => Promise<Pick<AxiosResponse, 'status' | 'data'>>;

export function respondWithError(status: number, code: string): RequestHandler {
  return async () => ({ status, data: { code, message: 'Injected by a test' } });
}

/** The server processes the request, and the device times out. */
export const dropResponse: RequestHandler = async (forwardRequest) => {
  await forwardRequest();
  throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
};

/** The connection between one device and the real test server. */
export class FakeNetwork implements NetworkMonitor {
  /** The URL of each request that was sent while connected. */
  readonly requestedUrls: string[] = [];
  readonly handlerByUrl = new Map<string, RequestHandler>();
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private isConnected = true;

  constructor(private readonly sendToServer: AxiosAdapter) {}

  readonly httpAdapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    this.requestedUrls.push(config.url!);
    const handleRequest = this.handlerByUrl.get(config.url!);
    if (!handleRequest) return this.sendToServer(config);
    const { status, data } = await handleRequest(() => this.sendToServer(config));
    return { status, data, statusText: '', headers: {}, config };
  };

  handleNextRequest(url: string, handleRequest: RequestHandler) {
    this.handlerByUrl.set(url, (forwardRequest) => {
      this.handlerByUrl.delete(url);
      return handleRequest(forwardRequest);
    });
  }

  countRequests(url: string) {
    return this.requestedUrls.filter((requestedUrl) => requestedUrl === url).length;
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    for (const listener of this.listeners) listener(isConnected);
  }

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => void this.listeners.delete(listener);
  }
}
