import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod/mini';

// functions/.env.example describes each setting.

export const CLOUDKIT_API_TOKEN = defineSecret('CLOUDKIT_API_TOKEN');

interface Parameter {
  name: string;
  value(): unknown;
}

/** Returns a reader that throws if the value is missing or invalid. It never prints the value. */
function createReader<Value>(parameter: Parameter, schema: z.ZodMiniType<Value>): () => Value {
  return () => {
    const result = schema.safeParse(parameter.value());
    if (!result.success) throw new Error(`The setting ${parameter.name} is missing or invalid.`);
    return result.data;
  };
}

const textSchema = z.string().check(z.trim(), z.minLength(1));
const positiveIntegerSchema = z.int().check(z.positive());

export const settings = {
  getAppleBundleId: createReader(defineString('APPLE_BUNDLE_ID'), textSchema),
  getAppleAppId: createReader(defineInt('APPLE_APP_ID'), positiveIntegerSchema),
  getAppleRootCertificates: createReader(
    defineString('APPLE_ROOT_CERTIFICATES'),
    z.pipe(
      textSchema,
      z.transform((list) => list.split(',').map((base64) => Buffer.from(base64, 'base64'))),
    ),
  ),
  getCloudKitContainerId: createReader(defineString('CLOUDKIT_CONTAINER_ID'), textSchema),
  getCloudKitEnvironment: createReader(
    defineString('CLOUDKIT_ENVIRONMENT', { default: 'production' }),
    z.enum(['development', 'production']),
  ),
  getCloudKitApiToken: createReader(CLOUDKIT_API_TOKEN, textSchema),
  getAndroidPackageName: createReader(defineString('ANDROID_PACKAGE_NAME'), textSchema),
  getGoogleWebClientId: createReader(defineString('GOOGLE_WEB_CLIENT_ID'), textSchema),
  getProRequiredAt: createReader(
    defineString('PRO_REQUIRED_DATE', { default: '1970-01-01' }),
    z.pipe(
      z.iso.date(),
      z.transform((date) => Date.parse(date)),
    ),
  ),
};
