import { handleSenderReport } from '../alarms/handleSenderReport';
import type { ServerContext } from '../context';
import { handleWalkerReport } from '../walks/handleWalkerReport';
import type { TrailUpdate } from './appendToTrail';
import type { ParentType } from './tables';

type TrailListener = (
  context: ServerContext,
  update: TrailUpdate,
) => Promise<void>;

/** Called after each report to a running trail is committed, and before it is acknowledged. */
export const trailListeners: Record<ParentType, TrailListener> = {
  alarm: handleSenderReport,
  walk: handleWalkerReport,
};
