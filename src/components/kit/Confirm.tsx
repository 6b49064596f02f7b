import { useState } from 'react';
import { fold, squeeze } from '../../domain/text';
import { closing, dismissSheet, showSheet } from '../../hooks/overlays';
import { t } from '../../i18n';
import { Button } from './Button';
import { Field } from './Field';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  body: string;
  action: string;
  /** Text that must be typed first. */
  proof?: { label: string; text: string; whyNot: string };
  onConfirm(): unknown;
}

// Phone keyboards curl apostrophes and add capitals as they please.
const loosely = (text: string) => squeeze(fold(text)).replace(/[‘’]/g, "'");

function Confirm({ body, action, proof, onConfirm }: Props) {
  const [typed, setTyped] = useState('');
  return (
    <>
      <Text tone="muted">{body}</Text>
      {proof && <Field label={proof.label} value={typed} onChangeText={setTyped} autoCorrect={false} />}
      <Row>
        <Button grow label={t('common.cancel')} onPress={dismissSheet} />
        <Button
          grow
          kind="danger"
          label={action}
          whyNot={proof && loosely(typed) !== loosely(proof.text) && proof.whyNot}
          onPress={closing(onConfirm)}
        />
      </Row>
    </>
  );
}

export function showConfirm(title: string, props: Props): void {
  showSheet(title, <Confirm {...props} />);
}
