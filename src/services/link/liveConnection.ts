import {
  LIVE_HEARTBEAT_INTERVAL_MS,
  LIVE_UNAUTHENTICATED_CODE,
  type ChangeEvent,
  type LiveServerMessage,
} from "@fournil/domain";

import type { ApiClient, LiveStream } from "../api/apiClient";

const HEARTBEAT_TIMEOUT_MS = 3 * LIVE_HEARTBEAT_INTERVAL_MS;

interface LiveListeners {
  /** The stream is authenticated. It does not report the changes made before this. */
  onReady: (lastChangeAgeMs: number) => void;
  onChange: (events: ChangeEvent[]) => void;
  onClose: () => void;
  onHeartbeatTimeout: () => void;
  onTokenRejected: (token: string) => void;
}

/** One authenticated live stream. Its owner reopens it, after verifying the server's identity. */
export class LiveConnection {
  private stream: LiveStream | null = null;
  private isReady = false;
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly client: Pick<ApiClient, "openLiveStream">,
    private readonly listeners: LiveListeners,
  ) {}

  get isOpen(): boolean {
    return this.stream !== null;
  }

  open(address: string, token: string, deviceId: string): void {
    this.close();
    this.restartHeartbeatTimer();
    this.stream = this.client.openLiveStream(address, {
      onOpen: () => this.stream?.send({ type: "authenticate", token, deviceId }),
      onMessage: (message) => this.handleMessage(message),
      onClose: (code) => {
        this.close();
        if (code === LIVE_UNAUTHENTICATED_CODE) this.listeners.onTokenRejected(token);
        else this.listeners.onClose();
      },
    });
  }

  close(): void {
    clearTimeout(this.heartbeatTimer);
    this.stream?.close();
    this.stream = null;
    this.isReady = false;
  }

  /** Tells the server that this device is connected and has sent what it could. */
  sendAcknowledgement(): void {
    if (this.isReady) this.stream?.send({ type: "acknowledge" });
  }

  private handleMessage(message: LiveServerMessage): void {
    this.restartHeartbeatTimer();
    if (message.type === "change") this.listeners.onChange(message.events);
    if (message.type === "ready") {
      this.isReady = true;
      this.listeners.onReady(message.lastChangeAgeMs);
    }
  }

  private restartHeartbeatTimer(): void {
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(() => {
      this.close();
      this.listeners.onHeartbeatTimeout();
    }, HEARTBEAT_TIMEOUT_MS);
  }
}
