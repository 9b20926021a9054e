import type { ServerEvent } from '@bavn/protocol';
import type { WebSocket } from 'ws';

export class Hub {
  private readonly socketsByMemberKey = new Map<number, WebSocket>();

  /** Best-effort delivery to the members' sockets. Call it after the commit. */
  publish(memberKeys: readonly number[], event: ServerEvent): void {
    const frame = JSON.stringify(event);
    for (const memberKey of memberKeys) {
      this.socketsByMemberKey.get(memberKey)?.send(frame);
    }
  }
}
