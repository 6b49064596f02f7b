import { useState } from 'react';
import { dismissSheet, say, showSheet, warn } from '../../hooks/overlays';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { explain } from '../../i18n/phrases';
import { deleteAccount } from '../../services/auth/deleteAccount';
import { workStatusOf } from '../../services/sync/workStatus';
import { PASSWORD_MIN } from '../../types/calls';
import { counted } from '../app/WorkDetails';
import { Card, Field, ListRow, showConfirm, Text } from '../kit';
import { FreshSignIn } from './FreshSignIn';

function NewPassword() {
  const { auth } = useSession();
  const [password, setPassword] = useState('');
  async function save() {
    await auth.setPassword(password);
    dismissSheet();
    say(t('settings.passwordSet'));
  }
  return (
    <FreshSignIn
      whyNot={password.length < PASSWORD_MIN && t('account.shortPassword', { count: PASSWORD_MIN })}
      onProved={save}
    >
      <Field
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        label={t('settings.newPassword')}
        value={password}
        onChangeText={setPassword}
      />
      <Text kind="small">{t('settings.passwordBody')}</Text>
    </FreshSignIn>
  );
}

export function AccountCard() {
  const session = useSession();
  const { auth, account, store, phonePreferences } = session;

  function signOut() {
    const { waiting, failed } = workStatusOf(session);
    const unsent = [...waiting, ...failed].filter(({ kind }) =>
      ['saving', 'uploads', 'changes'].includes(kind),
    );
    if (!unsent.length) return void auth.signOut();
    showConfirm(t('settings.signOutTitle'), {
      body: t('settings.signOutBody', { list: unsent.map(counted).join(', '), email: account.email }),
      action: t('settings.signOut'),
      onConfirm: auth.signOut,
    });
  }

  async function erase() {
    try {
      await deleteAccount(session);
      say(t('settings.erased'));
    } catch (error) {
      warn(t('settings.eraseStopped', { reason: explain(error) }));
      // A new object opens a new session, in place of the one that the attempt closed.
      phonePreferences.setState({ account: { ...account } });
    }
  }

  const eraseForm = (
    <FreshSignIn danger onProved={erase}>
      <Text tone="muted">{t('settings.eraseBody')}</Text>
    </FreshSignIn>
  );
  return (
    <Card rows>
      <ListRow
        icon="key-outline"
        label={t('settings.password')}
        onPress={() => showSheet(t('settings.password'), <NewPassword />)}
      />
      <ListRow
        icon="log-out-outline"
        label={t('settings.signOut')}
        detail={account.email}
        end={null}
        onPress={() => store.whenLoaded(signOut)}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        label={t('settings.erase')}
        end={null}
        onPress={() => showSheet(t('settings.erase'), eraseForm)}
      />
    </Card>
  );
}
