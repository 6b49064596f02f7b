import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CodeForm } from '../components/account/CodeForm';
import { CredentialsForm, type CodeRequest } from '../components/account/CredentialsForm';
import { Centred } from '../components/app/Centred';
import { Mark } from '../components/app/Mark';
import { Button, Stack, Text } from '../components/kit';
import { warn } from '../hooks/overlays';
import { useBackButton } from '../hooks/useBackButton';
import { usePhone } from '../hooks/useSession';
import { t } from '../i18n';
import { space } from '../theme/tokens';

export function SignInScreen() {
  const { auth } = usePhone();
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState<CodeRequest>();
  useBackButton(!!sent, () => setSent(undefined));

  // By now the seller is signed in and this screen is gone.
  async function keepPassword() {
    if (sent?.password) await auth.setPassword(sent.password).catch(() => warn(t('account.passwordNotSet')));
  }

  return (
    <Centred>
      <Stack gap="sm" style={styles.brand}>
        <Mark size={88} />
        <Text role="heading" kind="display">
          {t('common.appName')}
        </Text>
        <Text tone="muted" centred>
          {t('account.tagline')}
        </Text>
      </Stack>
      {sent ? (
        <>
          <CodeForm email={sent.email} onProved={keepPassword} />
          <Button kind="link" label={t('account.otherAddress')} onPress={() => setSent(undefined)} />
        </>
      ) : (
        <CredentialsForm email={email} onEmail={setEmail} onCodeSent={setSent} />
      )}
    </Centred>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', paddingBottom: space.gutter } });
