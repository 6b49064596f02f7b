import type { BarcodeProblem } from '../../domain/barcode';
import type { AmountProblem } from '../../domain/money';
import type { FaultReason } from '../../types/fault';
import { LIMITS } from '../../types/limits';

export const faults = {
  offline: 'No network. Check your connection and try again.',
  timeout: 'That took too long. Try again.',
  unexpected: 'Something went wrong on our side. Try again.',
  invalid: 'That could not be saved as it is. Check what you entered.',
  signed_out: 'Your sign-in has ended. Sign out and in again; your work stays on this phone.',
  not_configured: 'This feature is not set up on your Shelfwren server.',
  allowance: 'Today’s allowance is used up. It starts again at midnight UTC.',
  too_often: 'Too many requests. Wait a while and try again.',
  storage_full: 'Not saved: this phone’s storage is full. Free some space and try again.',
  refused: 'The server refused the change. It is kept on this phone.',
  conflict: 'Another phone was saving at the same moment. Try again.',
  unreadable: 'This version cannot read the record. Update Shelfwren.',
  too_late: 'It is too late to undo that.',
  unsent: 'Some changes have not reached the server yet.',
  wrong_code: 'That code is not right. Check it and try again.',
  expired_code: 'That code has expired. Ask for a new one.',
  too_many_tries: 'Too many wrong tries. Ask for a new code.',
  wrong_password: 'Wrong e-mail or password. You can also sign in with an e-mailed code.',
  weak_password: 'That password is too weak. Choose a longer one.',
  mail_failed: 'The e-mail could not be sent. Check the address and try again.',
  sign_in_again: 'For this you need a fresh code. Ask for a new one.',
  source_failed: 'The product sources did not answer.',
  source_busy: 'A product source is busy. We will ask again shortly.',
  empty_reply: 'The AI had no suggestion. Try again.',
  photo_limit: `An item holds ${LIMITS.photos} photos at most.`,
  not_an_image: 'That file is not an image that this phone can read.',
  photo_elsewhere: 'That photo is still on the phone that took it.',
  camera_denied: 'Shelfwren may not use the camera. Allow it in your phone’s settings.',
  camera_failed: 'The camera could not take that photo. Try again.',
  upload_failed: 'The photo store did not take the upload.',
  media_failed: 'The photo store could not be reached.',
  expired: 'The connection has expired. Connect again in Settings.',
  link_expired: 'That sign-in page was out of date. Connect again.',
  ebay_failed: 'eBay did not answer. Try again.',
  ebay_limit: 'eBay’s limit has been reached. Try again later.',
  bad_category: 'eBay does not list in that category. Choose another.',
  drive_failed: 'Google Drive did not answer.',
  drive_full: 'Your Google Drive is full.',
  drive_folder: 'The Drive folder is gone. Pick another in Settings.',
  cancelled: 'Cancelled.',
} satisfies Record<FaultReason, string>;

export const codeProblems = {
  empty: 'Enter the digits under the barcode',
  characters: 'A product code has only digits',
  length: 'A product code has 8, 10, 12 or 13 digits',
  check_digit: 'Check digit does not match',
  case_code: 'That is a case code. Scan an item inside the case',
  scientific: 'A spreadsheet shortened this code. Format its column as text and enter it again',
  placeholder: 'A code of only zeros names no product',
  symbology: 'That is not a UPC, EAN or ISBN',
} satisfies Record<BarcodeProblem, string>;

export const amountProblems = {
  not_a_number: 'Enter an amount such as 12.50',
  ambiguous: 'Thousands or decimals? Write it like 1299 or 1,299.00',
  decimals: 'An amount has two decimals at most',
  negative: 'An amount cannot be negative',
  too_large: 'That amount is too large',
  currency: 'This amount is in {{currency}}',
} satisfies Record<AmountProblem, string>;
