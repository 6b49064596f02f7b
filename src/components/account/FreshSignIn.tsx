import type { ReactNode } from 'react';
import { useSession } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import { Button } from '../kit';
import { CodeForm } from './CodeForm';

interface Props {
  /** What is about to happen. */
  children: ReactNode;
  danger?: boolean;
  whyNot?: string | false;
  onProved(): Promise<unknown>;
}

/** Guards a change to the account with a newly mailed code. */
export function FreshSignIn({ children, danger, whyNot, onProved }: Props) {
  const {
    call,
    account: { email },
  } = useSession();
  const send = useTask(() => call('requestCode', { email }));
  if (send.isSuccess) return <CodeForm email={email} onProved={onProved} />;
  return (
    <>
      {children}
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={t('account.mailCode')}
        whyNot={whyNot}
        busy={send.isPending}
        onPress={send.mutate}
      />
    </>
  );
}
