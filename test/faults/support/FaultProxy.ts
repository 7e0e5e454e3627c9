import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { EMULATORS } from '../../../dev/emulatorConfig';

/** A loopback TCP proxy between one device and the Firestore emulator. */
export class FaultProxy {
  private server = createServer((client) => this.forwardConnection(client));
  private clients = new Set();
  private isRefusing = false;
  private isDroppingResponses = false;
  private triggerText = null;

  /** Returns the port. */
  async startListening() {
    await once(this.server.listen(0, EMULATORS.firestore.host), 'listening');
    return this.server.address().port;
  }

  async stopListening() {
    this.cutConnections();
    await once(this.server.close(), 'close');
  }

  /** Closes the open connections and refuses new ones. Returns how many were open. */
  cutConnections() {
    const openCount = this.clients.size;
    this.isRefusing = true;
    this.clients.forEach((client) => client.destroy());
    return openCount;
  }

  /** Forwards the next request that contains `triggerText`, and no response from then on. */
  dropResponsesAfter(triggerText) {
    this.triggerText = triggerText;
  }

  clearFaults() {
    this.isRefusing = false;
    this.isDroppingResponses = false;
    this.triggerText = null;
  }

  private forwardConnection(client) {
    if (this.isRefusing) return client.destroy();
    const upstream = connect({ ...EMULATORS.firestore, noDelay: true });
    this.clients.add(client.setNoDelay());

    // triggerText can straddle two chunks.
    let previousChunk = Buffer.alloc(0);
    client.on('data', (chunk) => {
      if (this.triggerText && Buffer.concat([previousChunk, chunk]).includes(this.triggerText)) {
        this.isDroppingResponses = true;
      }
      previousChunk = chunk;
      upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (!this.isDroppingResponses) client.write(chunk);
    });

    const closeSockets = () => {
      this.clients.delete(client);
      client.destroy();
      upstream.destroy();
    };
    for (const socket of [client, upstream]) socket.on('error', closeSockets).on('close', closeSockets);
  }
}
