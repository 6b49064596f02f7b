import type { ReactNode } from 'react';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const ICONS = {
  muted: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle-outline',
  danger: 'alert-circle',
} as const;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'muted', icon = ICONS[tone], children }: Props) {
  return (
    <Card>
      <Row top>
        <Icon name={icon} tone={tone} size={18} />
        <Text grow kind="small" tone="ink" role={tone === 'danger' ? 'alert' : undefined}>
          {text}
        </Text>
      </Row>
      {!!children && <Row wrap>{children}</Row>}
    </Card>
  );
}
