import {randomUUID} from 'node:crypto';

export const REQUESTS_PER_SECOND = 500;
const BURST_SECONDS = 2;
const MAX_UNSENT_BYTES = 1024 * 1024;

// One connection. A class, so that 10,000 of them share their methods.
export class Peer {
  id = randomUUID();
  actor = null;
  token = null;
  alive = true;
  // Settles once the actor has been read again after a change.
  recheck = null;
  #allowance = REQUESTS_PER_SECOND * BURST_SECONDS;
  #countedAt = performance.now();

  constructor(socket) {
    this.socket = socket;
  }

  // A client that stops reading is dropped, and catches up when it returns.
  send(frame) {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(frame);
    }
  }

  mayAskAgain() {
    const now = performance.now();
    const earned = ((now - this.#countedAt) / 1000) * REQUESTS_PER_SECOND;
    this.#countedAt = now;
    this.#allowance = Math.min(
      REQUESTS_PER_SECOND * BURST_SECONDS,
      this.#allowance + earned,
    );
    return this.#allowance >= 1 && this.#allowance-- > 0;
  }
}
