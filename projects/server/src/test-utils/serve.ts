import { onTestFinished } from 'vitest';
import { listen } from './listen';

/** Serves an Express app or any other request listener until the test ends, and gives its URL. */
export async function serve(listener) {
  const { url, close } = await listen(listener);
  onTestFinished(close);
  return url;
}
