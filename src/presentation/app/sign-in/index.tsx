import type { ReactElement } from 'react';
import { useServices } from '@presentation/base/hooks/use-services';
import { Screen } from '@presentation/base/layout/screen';
import { Button } from '@presentation/base/widgets/button';

export function SignInScreen(): ReactElement {
  const { auth } = useServices().adapters;
  return (
    <Screen>
      <Button label="Sign in with Google" onPress={() => auth.signIn()} />
    </Screen>
  );
}
