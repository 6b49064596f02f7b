import { z } from 'zod';

/** Every way in which work can fail. Each has a sentence for the seller under `faults` in the text. */
export const faultReasonSchema = z.enum([
  'offline',
  'timeout',
  'unexpected',
  'invalid',
  'signed_out',
  'not_configured',
  'allowance',
  'too_often',
  'storage_full',
  'refused',
  'conflict',
  'unreadable',
  'too_late',
  'unsent',
  'wrong_code',
  'expired_code',
  'too_many_tries',
  'wrong_password',
  'weak_password',
  'mail_failed',
  'sign_in_again',
  'source_failed',
  'source_busy',
  'empty_reply',
  'photo_limit',
  'not_an_image',
  'photo_elsewhere',
  'camera_denied',
  'camera_failed',
  'upload_failed',
  'media_failed',
  'expired',
  'link_expired',
  'ebay_failed',
  'ebay_limit',
  'bad_category',
  'drive_failed',
  'drive_full',
  'drive_folder',
  'cancelled',
]);
export type FaultReason = z.infer<typeof faultReasonSchema>;

export class Fault extends Error {
  readonly reason: FaultReason;

  /** `detail` is for the log. It never reaches a seller and must hold no secret. */
  constructor(reason: FaultReason, detail?: string) {
    super(detail ?? reason);
    this.reason = reason;
  }
}

export function reasonOf(error: unknown): FaultReason {
  return error instanceof Fault ? error.reason : 'unexpected';
}

/** For `.catch`: names a library's error, and lets one that already has a reason through. */
export function failAs(reason: FaultReason) {
  return (error: unknown): never => {
    throw error instanceof Fault ? error : new Fault(reason);
  };
}
