import { randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_DIGITS, type CallRequest } from '../../../src/types/calls';
import { Fault, type FaultReason } from '../../../src/types/fault';
import { atomically } from '../platform/atomically';
import { logFailure } from '../platform/calls';
import { auth, DAY_MS, db, HOUR_MS, MINUTE_MS, purgeIn, sha256 } from '../platform/firebase';
import { takeTurn } from '../platform/limits';
import { countSetting } from '../platform/settings';
import { findProvenUser, openAccount } from './accounts';
import type { MailSender, SmsSender } from './senders';

const CODE_MINUTES = 10;
const TRIES = 5;

interface StoredCode {
  salt: string;
  hash: string;
  expiresAt: number;
  tries: number;
}

const codeRef = (email: string) => db.collection('signInCodes').doc(sha256(email));

function checkCode(email: string, code: string): Promise<FaultReason | null> {
  return atomically(async ({ get, put }) => {
    const stored = await get<StoredCode>(codeRef(email));
    if (!stored || stored.expiresAt < Date.now()) return 'expired_code';
    if (stored.tries >= TRIES) return 'too_many_tries';
    const isRight = timingSafeEqual(Buffer.from(sha256(stored.salt + code)), Buffer.from(stored.hash));
    put(codeRef(email), isRight ? { expiresAt: 0 } : { tries: stored.tries + 1 });
    return isRight ? null : 'wrong_code';
  });
}

export function createSignIn({ mail, sms }: { mail: MailSender; sms?: SmsSender }) {
  return {
    /** Replies alike whether or not the address has an account. */
    async requestCode({ email }: CallRequest<'requestCode'>, callerAddress: string) {
      await takeTurn(`codes from ${callerAddress}`, {
        limit: countSetting('SIGN_IN_CODES_PER_CALLER', 30),
        windowMs: HOUR_MS,
      });
      await takeTurn(`codes an hour to ${email}`, { limit: 5, windowMs: HOUR_MS });
      await takeTurn(`codes a day to ${email}`, { limit: 15, windowMs: DAY_MS });

      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      const salt = randomBytes(16).toString('hex');
      const stored: StoredCode = {
        salt,
        hash: sha256(salt + code),
        expiresAt: Date.now() + CODE_MINUTES * MINUTE_MS,
        tries: 0,
      };
      await codeRef(email).set({ ...stored, ...purgeIn(HOUR_MS) });

      const text = `${code} is your Shelfwren code. It works once, for ${CODE_MINUTES} minutes.`;
      await mail
        .send({
          to: email,
          subject: 'Your Shelfwren code',
          text: `${text}\n\nIf you did not ask for it, you can ignore this message.`,
        })
        .catch((error: unknown) => {
          throw error instanceof Fault
            ? error
            : new Fault('mail_failed', `The mail server refused: ${(error as { code?: string }).code}`);
        });
      const phoneNumber = sms && (await findProvenUser(email))?.phoneNumber;
      if (phoneNumber)
        await sms.send({ to: phoneNumber, text }).catch((error: unknown) => logFailure('sms', error));
      return {};
    },

    async verifyCode({ email, code }: CallRequest<'verifyCode'>) {
      const problem = await checkCode(email, code);
      if (problem) throw new Fault(problem);
      return { token: await auth.createCustomToken(await openAccount(email)) };
    },
  };
}
