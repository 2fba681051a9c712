/** Replaces the global `WebSocket`. It stays connecting until a test calls `emitOpen`. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close(code = 1000) {
    if (this.isClosed) return;
    this.isClosed = true;
    this.onclose?.({ code });
  }

  emitOpen() {
    this.onopen?.();
  }

  emitMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

beforeEach(() => {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
