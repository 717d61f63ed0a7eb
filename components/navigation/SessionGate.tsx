import { type ReactElement, useState } from 'react';

import { AccountDeletionScreen } from '@/components/screens/account/AccountDeletionScreen';
import { NameScreen } from '@/components/screens/session/NameScreen';
import { ProfileLoadingScreen } from '@/components/screens/session/ProfileLoadingScreen';
import { SignInScreen } from '@/components/screens/session/SignInScreen';
import { SheetHost } from '@/components/ui/SheetHost';
import { useOpenPendingLink, useRecordPendingLink } from '@/hooks/listings/usePendingLink';
import { useSession } from '@/hooks/session/useAuth';
import { ProfileProvider, useProfileQuery } from '@/hooks/users/useProfile';

import { AppStack } from './AppStack';
import { LocationGate } from './LocationGate';

function SignedInStack(): ReactElement {
  useOpenPendingLink();
  return <AppStack />;
}

interface ProfileGateProps {
  userId: string;
  suggestedName: string;
}

function ProfileGate({ userId, suggestedName }: ProfileGateProps): ReactElement {
  const query = useProfileQuery(userId);
  const [hadProfile, setHadProfile] = useState(false);
  if (query.data && !hadProfile) setHadProfile(true);

  // A profile that no longer exists was deleted, on this device or on another.
  const isDeleted = hadProfile && query.data === null;
  if (isDeleted || query.data?.isDeleting) return <AccountDeletionScreen isComplete={isDeleted} />;
  if (query.data === undefined) return <ProfileLoadingScreen query={query} />;
  if (query.data === null) return <NameScreen suggestedName={suggestedName} />;
  return (
    <ProfileProvider value={query.data}>
      <SheetHost>
        <LocationGate>
          <SignedInStack />
        </LocationGate>
      </SheetHost>
    </ProfileProvider>
  );
}

/**
 * Shows sign-in and the first-entry steps in place of the app's screens. It never redirects,
 * so a deep link opens its screen once the steps are done.
 */
export function SessionGate(): ReactElement {
  const session = useSession();
  useRecordPendingLink();
  if (session.status !== 'signedIn') return <SignInScreen />;
  return <ProfileGate userId={session.userId} suggestedName={session.suggestedName} />;
}
