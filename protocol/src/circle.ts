import { z } from 'zod';
import { DAY_MS, idSchema, timestampSchema } from './common';
import { memberSummarySchema } from './members';

/** Omits every character that is confused with another in print. */
export const INVITE_CODE_ALPHABET = 'ACDEFHJKMNPRTWXY34679';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_CODE_LIFETIME_MS = DAY_MS;
export const MAX_CIRCLE_SIZE = 50;

const GROUP_PATTERN = `[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH / 2}}`;
/** The code in a shared message, which messaging apps copy only as a whole. */
const SHARED_CODE_PATTERN = new RegExp(
  `\\b${GROUP_PATTERN}-${GROUP_PATTERN}\\b`,
);

/** Removes a surrounding message, whitespace, dashes and the invisible characters that pasted text carries. */
export function normalizeInviteCode(text: string): string {
  const code = SHARED_CODE_PATTERN.exec(text)?.[0] ?? text;
  return code.replace(/[\s\u00ad\u200b-\u2015\u2212-]/g, '').toUpperCase();
}

export const inviteCodeRequestSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .regex(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      `must be ${INVITE_CODE_LENGTH} letters and digits`,
    ),
});

export const inviteCodeSchema = z.object({
  code: z.string(),
  expiresAt: timestampSchema,
});
export type InviteCode = z.infer<typeof inviteCodeSchema>;

/** One-way: the contact receives the owner's alarms and walks. */
const circleLinkSchema = z.object({
  id: idSchema,
  /** The reader's side of the link. */
  role: z.enum(['owner', 'contact']),
  /** The member on the other side. */
  member: memberSummarySchema,
  status: z.enum(['pending', 'accepted']),
  createdAt: timestampSchema,
});
export type CircleLink = z.infer<typeof circleLinkSchema>;

export const circleSchema = z.object({ links: z.array(circleLinkSchema) });
export type Circle = z.infer<typeof circleSchema>;

export const circleEventSchemas = [
  /** Silent; the client fetches the circle again. */
  z.object({ type: z.literal('circle.updated') }),
  z.object({
    type: z.literal('circle.requested'),
    noticeId: idSchema,
    owner: memberSummarySchema,
  }),
] as const;
