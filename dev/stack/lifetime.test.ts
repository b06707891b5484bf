import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Lifetime } from './lifetime';
import { freePort, listenFrom, LOOPBACK } from './ports';
import { findChromium, requireEmulatorTools } from './prerequisites';
import { startTool } from './tool';

const node = (name, script) => ({
  name,
  command: [process.execPath, '-e', script],
  cwd: '.',
  readyLine: /ready/,
});

test('a failed start says why, and takes with it what was started, detached grandchildren too', async () => {
  const lifetime = new Lifetime();
  const folder = lifetime.temporaryFolder();
  const port = await freePort();
  const server = `http.createServer((_, reply) => reply.end()).listen(${port}, '${LOOPBACK}', () => console.log('ready'))`;
  const parent = `child_process.spawn(process.execPath, ['-e', "${server}"], { detached: true, stdio: 'inherit' })`;
  const isServing = () => fetch(`http://${LOOPBACK}:${port}`).then(Boolean, () => false);
  await startTool(lifetime, node('Server', parent));
  expect(await isServing()).toBe(true);

  const broken = startTool(lifetime, node('Bundler', `console.error('out of disk'); process.exitCode = 1`));
  await expect(lifetime.guard(broken)).rejects.toThrow('Bundler failed:\nout of disk');
  await expect.poll(isServing, { timeout: 10_000 }).toBe(false);
  expect(existsSync(folder)).toBe(false);
});

test('a taken port gives way to a later one', async () => {
  const [first, second] = [createServer(), createServer()];
  onTestFinished(() => [first, second].forEach((server) => server.close()));
  const taken = await listenFrom(first, 0, LOOPBACK);
  expect(await listenFrom(second, taken, LOOPBACK)).toBeGreaterThan(taken);
});

test('a missing prerequisite is named in one line', async () => {
  vi.stubEnv('PATH', '').stubEnv('CHROMIUM_PATH', '/nowhere/chromium');
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(requireEmulatorTools()).rejects.toThrow(/^The Firebase CLI is missing.*$/);
  expect(findChromium).toThrow(/^Chromium is missing.*$/);
});
