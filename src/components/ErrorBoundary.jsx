import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {FailurePage} from './FailurePage';

/** Replaces a tree that failed to render with a page that mounts it again. */
export class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    if (this.state.hasFailed) {
      return <RenderFailure onRestart={() => this.setState({hasFailed: false})} />;
    }
    return this.props.children;
  }
}

function RenderFailure({onRestart}) {
  const {t} = useTranslation();
  return (
    <FailurePage
      title={t('common.failure.title')}
      message={t('common.failure.message')}
      actionLabel={t('common.failure.action')}
      onAction={onRestart}
    />
  );
}
