import type { AlarmState, Position, ResponseState } from '@bavn/protocol';
import type { Generated } from 'kysely';

export interface AlarmTables {
  /** The position is in `trails`, under the alarm's id. */
  alarms: {
    id: string;
    senderKey: number;
    /** The session that raised the alarm. Only its device records. */
    sessionId: string | null;
    state: Generated<AlarmState>;
    /** The recipients who were alerted as circle contacts. */
    circleKeys: Generated<number[]>;
    /** Responses in state `going` or `arrived`. Counting them per read would be quadratic. */
    goingCount: Generated<number>;
    startedAt: Date;
    expiresAt: Date;
    endedAt: Date | null;
    resolvedByHelperKey: number | null;
    /** When the sender last entered her duress PIN. */
    duressAt: Date | null;
    /** While set, the sender reads the alarm as ended by PIN at this time. See `SenderViews`. */
    concealedAt: Date | null;
    alertedCountAtConcealment: number | null;
    /** Concealed from its start, so it is absent from the sender's history. */
    isUnlisted: Generated<boolean>;
    /** The PIN was replaced during the concealment, so a PIN test does not end the alarm. */
    isPinReplaced: Generated<boolean>;
    /** The id in the `POST /alarms` that last revealed the alarm. */
    revealRequestId: string | null;
    /** Contacts who were removed during the concealment, and keep access to this alarm. */
    retainedContactKeys: Generated<number[]>;
  };
  /** Every alerted member, hashed by key into a fixed number of rows per alarm. */
  alarmRecipients: {
    alarmId: string;
    bucket: number;
    memberKeys: number[];
    /** Members whose device acknowledged the alarm. */
    reachedKeys: Generated<number[]>;
    /** Members whose push was accepted, or who turned out to have no push token. */
    pushedKeys: Generated<number[]>;
    redeliverAt: Date | null;
    /** Indexed by member. Set after the alarm has ended, so that an SOS never writes that index. */
    isArchived: Generated<boolean>;
  };
  /** A recipient without a row is in state `notified`. */
  alarmResponses: {
    alarmId: string;
    helperKey: number;
    state: Exclude<ResponseState, 'notified'>;
    stateAtConcealment: Exclude<ResponseState, 'notified'> | null;
    isConfirmedBySender: Generated<boolean>;
    helperCode: string | null;
    /** Distance to the sender at `goingAt`. */
    distanceKm: number | null;
    /** True while the helper is going or has arrived and the alarm is active. */
    isSharingLocation: Generated<boolean>;
    location: Position | null;
    /** The first time in each state. */
    goingAt: Date | null;
    arrivedAt: Date | null;
    updatedAt: Date;
  };
}
