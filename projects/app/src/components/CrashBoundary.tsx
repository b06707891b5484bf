import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

interface Props {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Notice icon={TriangleAlert} title={i18n.t('crash.title')} body={i18n.t('crash.body')}>
        <Button label={i18n.t('retry')} onPress={() => this.setState({ crashed: false })} />
      </Notice>
    );
  }
}
