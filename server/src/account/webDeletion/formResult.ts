import { z } from 'zod';

/** The outcome of a form, which its redirect carries to the confirmation page. */
export const formResultSchema = z.enum([
  'pinFormat',
  'pinWrong',
  'pinLocked',
  'pinNotSet',
  'alarmOrWalk',
  'tryLater',
  'newPinFormat',
  'pinMismatch',
  'pinSaved',
]);

export type FormResult = z.infer<typeof formResultSchema>;
