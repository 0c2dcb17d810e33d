import { mapValues } from 'es-toolkit';

export const PROJECT_ID = 'demo-tagora';

const DEV_PORTS = {
  web: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 2525,
  inbox: 4600,
  fcm: 4601,
  apns: 4602,
};
export type Ports = typeof DEV_PORTS;

export interface Environment {
  name: string;
  /** The address on which the emulators listen. */
  host: string;
  ports: Ports;
  keepsData: boolean;
}

/** Listens on every interface, so that a phone on the same network can connect. */
export const DEV_ENVIRONMENT: Environment = {
  name: 'dev',
  host: '0.0.0.0',
  ports: DEV_PORTS,
  keepsData: true,
};

/** Has its own ports, so that the tests can run beside `npm run dev`. */
export const TEST_ENVIRONMENT: Environment = {
  name: 'test',
  host: '127.0.0.1',
  ports: mapValues(DEV_PORTS, (port) => port + 10_000),
  keepsData: false,
};
