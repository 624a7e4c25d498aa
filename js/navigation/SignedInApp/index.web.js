import {useQuery} from '@tanstack/react-query';
import {CrashScreen} from '../../ui/screen/CrashScreen';
import {SplashScreen} from '../../ui/screen/SplashScreen';

/** Loads every signed-in screen as one chunk, so that Sign in does not wait for them and an offline tab lacks none. */
export function SignedInApp({identity}) {
  const {data: AccountGate, error} = useQuery({
    queryKey: ['signedInApp'],
    queryFn: async () => (await import('../AccountGate')).AccountGate,
    staleTime: Infinity,
  });
  if (error) {
    // A newer release renames the chunk, so only a page reload can recover.
    return <CrashScreen resetErrorBoundary={() => location.reload()} />;
  }
  return AccountGate ? <AccountGate identity={identity} /> : <SplashScreen />;
}
