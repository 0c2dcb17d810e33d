import { doc } from 'firebase/firestore';
import type { z } from 'zod';
import { subscribeToDocument } from '@/shared/api/firestore';
import { getFirebase } from '@/shared/firebase/firebaseClients';
import { reportError } from '@/shared/utils/reportError';

/** A missing document is reported as the defaults of `schema`. */
export function subscribeToConfig<Value>(
  name: string,
  schema: z.ZodType<Value>,
  listener: (value: Value) => void,
) {
  return subscribeToDocument(doc(getFirebase().firestore, 'config', name), schema, {
    next: (value) => listener(value ?? schema.parse({})),
    error: reportError,
  });
}
