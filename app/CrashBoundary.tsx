import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useStores } from '@/hooks/useStores';

import { CrashScreen } from './screens/CrashScreen';

/** Reports render errors and uncaught errors, and replaces a crashed tree with a recovery screen. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReports } = useStores();
  useEffect(() => crashReports.startReporting(), [crashReports]);
  return (
    <ErrorBoundary
      onError={crashReports.reportError}
      fallbackRender={({ resetErrorBoundary }) => <CrashScreen onRestart={resetErrorBoundary} />}
    >
      {children}
    </ErrorBoundary>
  );
}
