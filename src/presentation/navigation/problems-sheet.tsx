import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@presentation/base/hooks/use-session';
import { DialogSheet } from '@presentation/base/layout/dialog-sheet';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';

/** Reports failures of background work. Unlike a toast, it stays until it is dismissed. */
export function ProblemsSheet(): ReactElement | null {
  const session = useSession();
  const messages = [...new Set(useStore(session.problems).map(strings.errors.describeProblem))];
  if (messages.length === 0) return null;

  return (
    <DialogSheet
      title={strings.errors.problemsTitle}
      onClose={session.dismissProblems}
      footer={<Button label={strings.common.done} onPress={session.dismissProblems} />}
    >
      {messages.map((message) => (
        <Banner key={message} tone="caution" icon="warning-outline" title={message} />
      ))}
    </DialogSheet>
  );
}
