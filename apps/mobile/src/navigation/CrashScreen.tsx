import type { ErrorBoundaryProps } from 'expo-router';
import { Platform } from 'react-native';
import { ErrorState } from '@/components/ErrorState';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { Centred } from './Centred';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  // After a server upgrade a browser's old page asks for scripts that are gone, and only a reload helps.
  const tryAgain = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <ThemeProvider>
      <Centred>
        <ErrorState title="This screen stopped working" message={error.message} onRetry={tryAgain} />
      </Centred>
    </ThemeProvider>
  );
}
