import { Component, type ReactNode } from 'react';
import { dismissSheet } from '../../hooks/overlays';
import { t } from '../../i18n';
import { Button, EmptyState } from '../kit';
import { Centred } from './Centred';

/** Catches a failed render and offers a fresh start from Batches. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  private restart = () => {
    dismissSheet();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Centred>
        <EmptyState icon="bandage-outline" title={t('common.crashTitle')} body={t('common.crashBody')}>
          <Button kind="primary" label={t('common.crashAction')} onPress={this.restart} />
        </EmptyState>
      </Centred>
    );
  }
}
