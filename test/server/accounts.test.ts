import { countBy, range } from 'es-toolkit';
import { createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { addBatch } from '../../dev/samples/records';
import * as functions from '../../functions/src';
import { eraseAccount } from '../../functions/src/auth/accounts';
import { createSignIn } from '../../functions/src/auth/signIn';
import { auth, db, sha256 } from '../../functions/src/platform/firebase';
import { CALLS } from '../../src/types/calls';
import { closeClients, connect, newClient, newSeller, reasonOf } from '../support/nodeClient';
import { codeMailedTo, mailTo, newEmail, unique } from '../support/standIns';

setLogLevel('error');
afterAll(closeClients);

const codeDoc = (email) => db.doc(`signInCodes/${sha256(email)}`);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function withCode(email = newEmail()) {
  const client = newClient();
  await client.call('requestCode', { email: ` ${email.toUpperCase()}` });
  return {
    ...client,
    email,
    code: await codeMailedTo(email),
    enter: (code) => reasonOf(client.auth.signInWithCode(email, code)),
  };
}

describe('an e-mailed code', () => {
  test('is stored hashed for ten minutes, and works once', async () => {
    const { email, code, enter } = await withCode();
    const stored = (await codeDoc(email).get()).data();
    expect(Object.values(stored)).not.toContain(code);
    expect((stored.expiresAt - Date.now()) / 60_000).toBeCloseTo(10, 0);
    expect([await enter(otherThan(code)), await enter(code), await enter(code)]).toEqual([
      'wrong_code',
      'ok',
      'expired_code',
    ]);
  });

  test('is refused after its time', async () => {
    const { email, code, enter } = await withCode();
    await codeDoc(email).update({ expiresAt: Date.now() - 1 });
    expect(await enter(code)).toBe('expired_code');
  });

  test('gives fifty guesses at once five tries', async () => {
    const { code, enter } = await withCode();
    const outcomes = await Promise.all(range(50).map(() => enter(otherThan(code))));
    expect(countBy(outcomes, String)).toEqual({ wrong_code: 5, too_many_tries: 45 });
    expect(await enter(code)).toBe('too_many_tries');
  });

  test('is answered alike for known and unknown addresses, five times an hour', async () => {
    const { call, email } = await newSeller();
    expect(await call('requestCode', { email })).toEqual(await call('requestCode', { email: newEmail() }));
    for (const outcome of ['ok', 'ok', 'ok', 'ok', 'too_often'])
      expect(await reasonOf(call('requestCode', { email }))).toBe(outcome);
    expect(await mailTo(email)).toHaveLength(5);
  });

  test('is limited by caller across addresses', async () => {
    process.env.SIGN_IN_CODES_PER_CALLER = '2';
    const { requestCode } = createSignIn({ mail: { send: async () => {} } });
    const ask = (caller) => reasonOf(requestCode({ email: newEmail() }, caller));
    const caller = unique();
    expect([await ask(caller), await ask(caller), await ask(caller), await ask(unique())]).toEqual([
      'ok',
      'ok',
      'too_often',
      'ok',
    ]);
  });

  test('also goes through an SmsSender when the account has a phone number', async () => {
    const { uid, email } = await newSeller();
    const { phoneNumber } = await auth.updateUser(uid, {
      phoneNumber: `+1555${String(Date.now()).slice(-7)}`,
    });
    const [mail, sms] = range(2).map(() => ({ send: jest.fn(async () => {}) }));
    const { requestCode, verifyCode } = createSignIn({ mail, sms });
    await requestCode({ email }, unique());
    const [[{ to, text }]] = sms.send.mock.calls;
    expect([to, await reasonOf(verifyCode({ email, code: text.slice(0, 6) }))]).toEqual([phoneNumber, 'ok']);
  });
});

test('whoever registered a password on another person’s address gets nothing', async () => {
  const [email, squatter] = [newEmail(), newClient()];
  const { user } = await createUserWithEmailAndPassword(getAuth(squatter.app), email, 'squatting');
  expect(await reasonOf(squatter.call('lookupCode', { codes: ['4012345678901'] }))).toBe('signed_out');
  expect(await reasonOf(newClient().auth.signInWithPassword(email, 'squatting'))).toBe('wrong_password');

  const owner = await withCode(email);
  await owner.enter(owner.code);
  const { uid } = getAuth(owner.app).currentUser;
  expect(uid).not.toBe(user.uid);
  expect(
    await Promise.all([owner, squatter].map(({ backendFor }) => reasonOf(backendFor(uid).readHead()))),
  ).toEqual(['ok', 'refused']);
  expect(await reasonOf(newClient().auth.signInWithPassword(email, 'squatting'))).toBe('wrong_password');
});

describe('the callable functions', () => {
  const byName = { ...functions };
  const callables = Object.keys(byName).filter((name) => byName[name].__endpoint.callableTrigger);
  const answer = (name, token, data) =>
    byName[name]
      .run({ data, auth: token && { uid: 'someone', token }, rawRequest: { get: () => '' } })
      .catch(({ code }) => code);

  test('are exactly those with a contract', () =>
    expect([...callables].sort()).toEqual(Object.keys(CALLS).sort()));

  test.each(callables.filter((name) => !/^(request|verify)Code$/.test(name)))(
    '%s refuses the signed out, the unproved and bad arguments',
    async (name) => {
      const email = 'a@example.test';
      const tokens = [
        undefined,
        {},
        { email },
        { email, provenEmail: 'b@example.test' },
        { email, provenEmail: email },
      ];
      expect(await Promise.all(tokens.map((token) => answer(name, token, 'nonsense')))).toEqual([
        ...Array(4).fill('unauthenticated'),
        'invalid-argument',
      ]);
    },
  );
});

test('deleting an account needs a fresh sign-in, removes everything, and can be run again', async () => {
  const seller = await newSeller();
  const { uid } = seller;
  await Promise.all([
    addBatch(uid, { name: 'Shelf' }, [{ code: '4012345678901' }]),
    connect(seller, 'ebay', unique()),
  ]);
  expect(await reasonOf(eraseAccount({ uid, signedInAt: Date.now() - 3_600_000 }, []))).toBe('sign_in_again');

  await seller.call('deleteAccount', {});
  expect([
    await db.doc(`users/${uid}`).listCollections(),
    (await db.collection('tokens').where('uid', '==', uid).get()).size,
  ]).toEqual([[], 0]);
  await expect(auth.getUser(uid)).rejects.toThrow();
  await eraseAccount({ uid, signedInAt: Date.now() }, []);
  expect((await db.doc(`users/${uid}`).get()).exists).toBe(false);
});
