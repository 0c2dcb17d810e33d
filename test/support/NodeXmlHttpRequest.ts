import { Agent } from 'node:http';
import XMLHttpRequest from 'xhr2';

// The emulator closes some connections without notice, so a reused socket can be dead.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

/** Ignores the body of a GET request silently, as the standard requires. xhr2 logs a warning. */
export class NodeXmlHttpRequest extends XMLHttpRequest {
  send(body) {
    super.send(body === '' ? undefined : body);
  }
}
