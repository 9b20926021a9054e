import type { ServerEvent } from '@bavn/protocol';
import type { Generated } from 'kysely';

export type NoticeEvent = ServerEvent & { noticeId: string };

export interface RealtimeTables {
  /** The open sockets of every server. */
  socketConnections: {
    id: string;
    memberKey: number;
    serverId: string;
  };
  /** Events that the recipient has not acknowledged. */
  notices: {
    recipientKey: number;
    id: string;
    sequenceNumber: Generated<string>;
    /** The member whom `event` names. */
    subjectKey: number;
    event: NoticeEvent;
    createdAt: Date;
    redeliverAt: Date | null;
  };
}
