import type { ServerContext } from '../context';
import type { TrailUpdate } from '../locations/appendToTrail';
import { postponeAlarmExpiry } from './postponeAlarmExpiry';

export async function handleSenderReport(
  context: ServerContext,
  update: TrailUpdate,
): Promise<void> {
  await postponeAlarmExpiry(context, update.parentId);
}
