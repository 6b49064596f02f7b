import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { say } from '../../hooks/overlays';
import { usePhone } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import { explain } from '../../i18n/phrases';
import { usePalette } from '../../theme/palette';
import { themed } from '../../theme/themed';
import { radius, type } from '../../theme/tokens';
import { CODE_DIGITS } from '../../types/calls';
import { reasonOf } from '../../types/fault';
import { Button, Notice, Spinner, Text } from '../kit';

interface Props {
  email: string;
  onProved(): Promise<unknown>;
}

const isNetworkFault = (error: unknown) => ['offline', 'timeout'].includes(reasonOf(error));

/** Takes the code that was just mailed, and signs in with it. */
export function CodeForm({ email, onProved }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const { auth, call } = usePhone();
  const input = useRef<OtpInputRef>(null);
  const verify = useMutation({
    mutationFn: (code: string) => auth.signInWithCode(email, code).then(onProved),
    onError: (error) => isNetworkFault(error) || input.current?.clear(),
  });
  const resend = useTask(async () => {
    await call('requestCode', { email });
    verify.reset();
    input.current?.clear();
    say(t('account.resent'));
  });

  return (
    <>
      <Text centred>{t('account.codeSent', { email })}</Text>
      <OtpInput
        ref={input}
        numberOfDigits={CODE_DIGITS}
        type="numeric"
        hideStick
        focusColor={palette.success}
        onFilled={(code) => verify.mutate(code)}
        textInputProps={{ 'aria-label': t('account.code') }}
        theme={{
          containerStyle: styles.digits,
          pinCodeContainerStyle: styles.box,
          pinCodeTextStyle: styles.digit,
        }}
      />
      {verify.isPending && <Spinner />}
      {verify.error && (
        <Notice tone="danger" text={explain(verify.error)}>
          {isNetworkFault(verify.error) && (
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={() => verify.mutate(verify.variables)}
            />
          )}
        </Notice>
      )}
      <Button
        icon="mail-outline"
        label={t('account.resend')}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}

const useStyles = themed((palette) => ({
  digits: { gap: 6 },
  box: {
    flex: 1,
    borderRadius: radius.small,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  digit: { ...type.title, color: palette.ink },
}));
