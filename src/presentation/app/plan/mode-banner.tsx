import type { ReactElement } from 'react';
import { Banner } from '@presentation/base/widgets/banner';
import { Chip } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';
import type { GridMode } from './use-plan-interaction';

interface ModeBannerProps {
  mode: Exclude<GridMode, { type: 'view' }>;
  onExit: () => void;
}

export function ModeBanner({ mode, onExit }: ModeBannerProps): ReactElement {
  if (mode.type === 'edit') {
    return (
      <Banner
        tone="primary"
        icon="pencil"
        title={strings.plan.editing.prompt}
        action={<Chip label={strings.common.done} isSelected onPress={onExit} />}
      />
    );
  }
  return (
    <Banner
      tone="primary"
      icon={mode.operation === 'move' ? 'move' : 'copy-outline'}
      title={strings.plan.editing.targetPrompts[mode.operation]}
      action={<Chip label={strings.common.cancel} isSelected onPress={onExit} />}
    />
  );
}
