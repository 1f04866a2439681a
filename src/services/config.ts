import { z } from 'zod';

const originSchema = z.url().transform((url) => url.replace(/\/$/, ''));

const configSchema = z.object({
  apiUrl: originSchema,
  marketplace: z.object({ name: z.string().min(1), origin: originSchema, loginPath: z.string().startsWith('/') }),
});

export type AppConfig = z.infer<typeof configSchema>;

/** Reads the build configuration. Expo inlines each `process.env.EXPO_PUBLIC_` expression when it bundles. */
export function readConfig(): AppConfig {
  return configSchema.parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    marketplace: {
      name: process.env.EXPO_PUBLIC_MARKETPLACE_NAME,
      origin: process.env.EXPO_PUBLIC_MARKETPLACE_ORIGIN,
      loginPath: process.env.EXPO_PUBLIC_MARKETPLACE_LOGIN_PATH,
    },
  });
}
