import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {EmptyState} from 'components/EmptyState';
import {MainButton} from 'components/MainButton';
import {Screen} from 'components/Screen';
import {t} from 'i18n';

interface Props {
  onBack?(): void;
  children: ReactNode;
}

/** Keeps a fault in one screen from taking down the app. */
export function SceneBoundary({onBack, children}: Props) {
  const renderFault = (onRetry: () => void) => (
    <Screen
      title={t('common.appName')}
      onBack={onBack}
      footer={<MainButton label={t('common.tryAgain')} onPress={onRetry} />}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('recovery.crashTitle')}
        message={t('recovery.crashMessage')}
      />
    </Screen>
  );
  return (
    <ErrorBoundary
      fallbackRender={({resetErrorBoundary}) =>
        renderFault(() => resetErrorBoundary())
      }>
      {children}
    </ErrorBoundary>
  );
}
