import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { proSettingsSchema } from './pro/proSettings';
import { readSettings, readSourceSettings } from './settings';

const EXAMPLE = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));
const COMPLETE = { ...EXAMPLE, CONTACT: 'ops@oddtrack.example' };
const [FEED] = JSON.parse(EXAMPLE.FEEDS);

it('reads the example file once a contact is given, with no photo site', () => {
  expect(readSourceSettings(COMPLETE)).toEqual({
    feeds: [FEED],
    photoSiteUrl: null,
    userAgent: 'Oddtrack/1.0 (+ops@oddtrack.example)',
  });
});

it('names every missing setting', () => {
  expect(() => readSourceSettings({ CONTACT: ' ' })).toThrow(/FEEDS is not set\. CONTACT is not set/);
  expect(() => readSettings(proSettingsSchema, EXAMPLE)).toThrow('ENTITLEMENT_SIGNING_KEY is not set');
});

it.each([
  [{ FEEDS: '[{"headers":{"key":private}}]' }, /FEEDS: Not valid JSON\.$/],
  [{ FEEDS: '[]' }, 'FEEDS: '],
  [{ FEEDS: JSON.stringify([FEED, FEED]) }, 'FEEDS: Two feeds have the same id'],
  [{ FEEDS: JSON.stringify([{ ...FEED, credit: undefined }]) }, 'FEEDS.0.credit: '],
  [{ PHOTO_SITE_URL: 'photos.example' }, 'PHOTO_SITE_URL: '],
  [{ CONTACT: 'the team' }, 'CONTACT: Not a web or email address'],
])('names what is wrong with %j', (changes, message) => {
  expect(() => readSourceSettings({ ...COMPLETE, ...changes })).toThrow(message);
});
