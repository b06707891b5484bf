import getStream, { MaxBufferError } from 'get-stream';
import ky from 'ky';

export class HttpStatusError extends Error {
  constructor(
    readonly status: number,
    /** 0 when the site named no wait. */
    readonly retryAfterS: number,
  ) {
    super(`It answered HTTP ${status}.`);
  }
}

interface DownloadOptions {
  userAgent: string;
  headers?: Record<string, string>;
  /** For the whole reply, body included. */
  timeoutMs: number;
  /** Unpacked. */
  maxMb: number;
}

/** Gets a text once, within a time and a size. */
export async function download(
  url: string,
  { userAgent, headers = {}, timeoutMs, maxMb }: DownloadOptions,
): Promise<string> {
  // ky's own timeout ends with the headers.
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await ky.create({ headers: { 'user-agent': userAgent } }).get(url, {
    headers,
    timeout: timeoutMs,
    retry: 0,
    throwHttpErrors: false,
    // Following one would hand a key in the headers to another host.
    redirect: 'manual',
  });
  if (!response.ok || !response.body) {
    void response.body?.cancel();
    throw new HttpStatusError(response.status, retryAfterS(response.headers));
  }
  try {
    const body = response.body.pipeThrough(new TextDecoderStream(), { signal });
    return await getStream(body, { maxBuffer: maxMb * 1e6 });
  } catch (error) {
    throw error instanceof MaxBufferError ? new Error(`The reply is over ${maxMb} MB.`) : error;
  }
}

/** The header holds either seconds or a date. */
function retryAfterS(headers: Headers): number {
  const value = headers.get('retry-after') ?? '0';
  if (/^\d+$/.test(value)) return Number(value);
  return (Date.parse(value) - Date.parse(headers.get('date') ?? '')) / 1000 || 0;
}
