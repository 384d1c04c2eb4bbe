import { DeviceError } from '@/domain/deviceError';
import type { DeviceLink, Frame } from '@/services/deviceLink';

import { encodeFrame } from './frame';
import { COMMANDS, REASON_CODES, decodeEnum } from './wireCodes';

const RESPONSE_TIMEOUT_MS = 2000;
const START_DEADLINE_MS = 1000;

export interface Request {
  command: number;
  /** Without the request id. */
  payload?: Uint8Array;
  /**
   * `start` is a control command that can start the motor: it goes to the front of the queue, and expires unsent.
   * `stop` bypasses the queue and discards every unsent `start`.
   */
  priority?: 'start' | 'stop';
  /** Runs before the decoder emits the next frame, which the promise of `send` cannot guarantee. */
  onResponse?: (payload: Uint8Array, requestId: number) => void;
}

interface PendingRequest extends Request {
  requestId: number;
  enqueuedAtMs: number;
  timer?: ReturnType<typeof setTimeout>;
  resolve: (payload: Uint8Array) => void;
  reject: (error: DeviceError) => void;
}

function describeRequest({ command, requestId }: PendingRequest): string {
  return `request ${requestId} (command 0x${command.toString(16)})`;
}

/** Writes one request at a time and matches its response. It never writes a request twice. */
export class RequestQueue {
  private unsentRequests: PendingRequest[] = [];
  private readonly inFlightRequests = new Set<PendingRequest>();
  private activeWriteCount = 0;
  private lastRequestId = 0;
  private isStatusUnanswered = false;

  constructor(private readonly link: Pick<DeviceLink, 'sendFrame'>) {}

  /**
   * True from a GET_STATUS with no response until the next response that has a request id. A status has no id, so the
   * late one would match a new GET_STATUS. Responses arrive in order, so it cannot follow that next response.
   */
  get canReceiveLateStatus(): boolean {
    return this.isStatusUnanswered;
  }

  /** Resolves to the response payload without its request id. Rejects with a `DeviceError`. */
  send(request: Request): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
      if (request.command !== COMMANDS.getStatus) this.lastRequestId = (this.lastRequestId + 1) & 0xff;
      const pending = { ...request, requestId: this.lastRequestId, enqueuedAtMs: performance.now(), resolve, reject };
      this.enqueue(pending);
    });
  }

  handleFrame({ command, payload }: Frame): void {
    if (command === COMMANDS.refusal) {
      this.handleRefusal(payload);
      return;
    }
    const request = this.findInFlightRequest(command, payload[0]);
    if (request === undefined) return;
    const responsePayload = command === COMMANDS.getStatus ? payload : payload.subarray(1);
    this.isStatusUnanswered = false;
    this.removeRequest(request);
    request.resolve(responsePayload);
    request.onResponse?.(responsePayload, request.requestId);
    this.writeNextRequest();
  }

  discardUnsentStarts(): void {
    for (const request of this.unsentRequests.filter(({ priority }) => priority === 'start')) {
      this.discardRequest(request, 'was discarded');
    }
  }

  /** Rejects every request, because the link is down. */
  rejectAllRequests(): void {
    for (const request of this.unsentRequests) this.discardRequest(request, 'was discarded: the link is down');
    for (const request of this.inFlightRequests) this.failRequest(request, 'has no response: the link is down');
  }

  private enqueue(request: PendingRequest): void {
    switch (request.priority) {
      case 'stop':
        this.discardUnsentStarts();
        this.writeRequest(request);
        return;
      case 'start':
        request.timer = setTimeout(() => this.expireStart(request), START_DEADLINE_MS);
        this.unsentRequests.unshift(request);
        break;
      case undefined:
        this.unsentRequests.push(request);
    }
    this.writeNextRequest();
  }

  private writeNextRequest(): void {
    // Waiting for the write too keeps requests here, where they can be discarded, and out of the link's own queue.
    while (this.inFlightRequests.size === 0 && this.activeWriteCount === 0) {
      const request = this.unsentRequests[0];
      if (request === undefined) return;
      // The deadline timer fires late when the JavaScript thread was blocked.
      const isExpired = request.priority === 'start' && performance.now() - request.enqueuedAtMs > START_DEADLINE_MS;
      const isAmbiguous = request.command === COMMANDS.getStatus && this.canReceiveLateStatus;
      if (isExpired) this.expireStart(request);
      else if (isAmbiguous) this.discardRequest(request, 'was discarded: a late status could match it');
      else this.writeRequest(request);
    }
  }

  private writeRequest(request: PendingRequest): void {
    const { command, requestId, payload = [] } = request;
    const framePayload = Uint8Array.from(command === COMMANDS.getStatus ? [] : [requestId, ...payload]);
    this.removeRequest(request);
    // The response can arrive before the write resolves.
    this.inFlightRequests.add(request);
    this.activeWriteCount++;
    void this.link
      .sendFrame(encodeFrame(command, framePayload))
      .then(
        () => this.startResponseTimer(request),
        // A failed write can still have reached the device.
        (error: unknown) => this.failRequest(request, `has no response: the write failed with ${String(error)}`),
      )
      .then(() => {
        this.activeWriteCount--;
        this.writeNextRequest();
      });
  }

  private startResponseTimer(request: PendingRequest): void {
    if (!this.inFlightRequests.has(request)) return;
    request.timer = setTimeout(() => {
      this.failRequest(request, `has no response after ${RESPONSE_TIMEOUT_MS} ms`);
      this.writeNextRequest();
    }, RESPONSE_TIMEOUT_MS);
  }

  private handleRefusal([requestId, command, reasonCode]: Uint8Array): void {
    if (command === undefined || reasonCode === undefined) return;
    const request = this.findInFlightRequest(command, requestId);
    if (request === undefined) return;
    const reason = decodeEnum(REASON_CODES, reasonCode);
    this.isStatusUnanswered = false;
    this.removeRequest(request);
    request.reject(new DeviceError('refused', `${describeRequest(request)} was refused: ${reason}`, reason));
    this.writeNextRequest();
  }

  private findInFlightRequest(command: number, requestId: number | undefined): PendingRequest | undefined {
    return [...this.inFlightRequests].find(
      (request) => request.command === command && (command === COMMANDS.getStatus || request.requestId === requestId),
    );
  }

  private expireStart(request: PendingRequest): void {
    this.discardRequest(request, `was unsent after ${START_DEADLINE_MS} ms`);
  }

  private discardRequest(request: PendingRequest, detail: string): void {
    this.removeRequest(request);
    request.reject(new DeviceError('not_sent', `${describeRequest(request)} ${detail}`));
  }

  private failRequest(request: PendingRequest, detail: string): void {
    if (request.command === COMMANDS.getStatus) this.isStatusUnanswered = true;
    this.removeRequest(request);
    request.reject(new DeviceError('no_response', `${describeRequest(request)} ${detail}`));
  }

  private removeRequest(request: PendingRequest): void {
    clearTimeout(request.timer);
    this.unsentRequests = this.unsentRequests.filter((unsentRequest) => unsentRequest !== request);
    this.inFlightRequests.delete(request);
  }
}
