import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { usePhone } from '../../hooks/useSession';
import { t } from '../../i18n';
import { explain } from '../../i18n/phrases';
import { emailSchema, PASSWORD_MIN } from '../../types/calls';
import { Button, Field, Notice } from '../kit';

export interface CodeRequest {
  email: string;
  /** To be set once the code has signed in. */
  password?: string;
}

type Way = 'password' | 'code' | 'create';

interface Props {
  email: string;
  onEmail(email: string): void;
  onCodeSent(request: CodeRequest): void;
}

export function CredentialsForm({ email, onEmail, onCodeSent }: Props) {
  const { auth, call } = usePhone();
  const [creating, setCreating] = useState(false);
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState<Way>();
  const address = emailSchema.safeParse(email).data;

  function passwordProblem(way: Way | undefined) {
    if (way === 'create' && password.length < PASSWORD_MIN)
      return t('account.shortPassword', { count: PASSWORD_MIN });
    return way === 'password' && !password ? t('account.noPassword') : null;
  }

  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn(way: Way) {
      setTried(way);
      if (!address || passwordProblem(way)) return;
      if (way === 'password') return auth.signInWithPassword(address, password);
      await call('requestCode', { email: address });
      onCodeSent({ email: address, password: way === 'create' ? password : undefined });
    },
  });
  const main = creating ? 'create' : 'password';

  return (
    <>
      <Field
        label={t('account.email')}
        value={email}
        onChangeText={onEmail}
        error={tried && !address ? t('account.badEmail') : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field
        label={t('account.password')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => mutate(main)}
        error={passwordProblem(tried)}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={creating ? 'new-password' : 'current-password'}
      />
      {error && <Notice tone="danger" text={explain(error)} />}
      <Button
        kind="primary"
        label={t(creating ? 'account.create' : 'account.signIn')}
        busy={isPending && tried === main}
        onPress={() => mutate(main)}
      />
      {!creating && (
        <Button
          icon="mail-outline"
          label={t('account.mailCode')}
          busy={isPending && tried === 'code'}
          onPress={() => mutate('code')}
        />
      )}
      <Button
        kind="link"
        label={t(creating ? 'account.haveOne' : 'account.newHere')}
        onPress={() => {
          setCreating(!creating);
          setTried(undefined);
          reset();
        }}
      />
    </>
  );
}
