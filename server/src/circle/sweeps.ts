import type { ServerContext } from '../context';

export const circleSweeps = {
  deleteExpiredInviteCodes: ({ db, clock }: ServerContext) =>
    db
      .deleteFrom('inviteCodes')
      .where('expiresAt', '<=', clock.now())
      .execute(),
  resetInviteCodeGuesses: ({ db, clock }: ServerContext) =>
    db
      .deleteFrom('inviteCodeGuesses')
      .where('resetsAt', '<=', clock.now())
      .execute(),
};
