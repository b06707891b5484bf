import { z } from 'zod';

const optionalText = z.string().trim().default('');
const APP_STORE_KEY_SETTINGS = ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY'] as const;

/** The settings and secrets of the paid tier. A store is off while its bundle id or package name is empty. */
export const proSettingsSchema = z
  .object({
    ENTITLEMENT_SIGNING_KEY: optionalText.pipe(z.string().min(32, 'Needs at least 32 random characters')),
    APP_STORE_BUNDLE_ID: optionalText,
    APP_STORE_ISSUER_ID: optionalText,
    APP_STORE_KEY_ID: optionalText,
    APP_STORE_PRIVATE_KEY: optionalText,
    PLAY_PACKAGE_NAME: optionalText,
    ACCEPT_TEST_PURCHASES: optionalText.pipe(z.stringbool({ truthy: ['true'], falsy: ['false', ''] })),
  })
  .superRefine((settings, context) => {
    if (!settings.APP_STORE_BUNDLE_ID) return;
    for (const name of APP_STORE_KEY_SETTINGS.filter((name) => !settings[name])) {
      context.addIssue({ code: 'custom', path: [name], message: 'Needed when APP_STORE_BUNDLE_ID is set' });
    }
  });
export type ProSettings = z.infer<typeof proSettingsSchema>;
