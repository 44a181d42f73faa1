import { expect } from '@playwright/test';

import type { LiveSocket, ServerConnection } from '@/services/device/types';

export class LiveListener {
  readonly messages: unknown[] = [];
  closeCode: number | null = null;
  private readonly socket: LiveSocket;

  constructor(server: ServerConnection, token: string) {
    this.socket = server.openSocket(`${server.url.replace(/^http/, 'ws')}/live`, {
      onOpen: () => this.socket.send(JSON.stringify({ token })),
      onMessage: (data) => this.messages.push(JSON.parse(data)),
      onClose: (code) => (this.closeCode = code),
    });
  }

  /** Waits for a message, then clears the received messages. */
  async expectPull(): Promise<void> {
    await expect.poll(() => this.messages, { intervals: [10, 50] }).toContainEqual({ type: 'pull' });
    this.messages.length = 0;
  }

  close(): void {
    this.socket.close();
  }
}
