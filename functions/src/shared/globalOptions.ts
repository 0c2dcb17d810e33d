import { defineString } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/v2/options';

setGlobalOptions({ region: defineString('FUNCTIONS_REGION', { default: 'us-central1' }) });
