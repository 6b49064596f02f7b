import { z } from 'zod';

const required = z.string().min(1);

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: required,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: required,
  EXPO_PUBLIC_FIREBASE_APP_ID: required,
});

export function readSettings() {
  // Expo puts in a value only where its name is written out in full.
  const { data, error } = settingsSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  if (error) return { ok: false, missing: error.issues.map((issue) => String(issue.path[0])) } as const;
  return {
    ok: true,
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
  } as const;
}
