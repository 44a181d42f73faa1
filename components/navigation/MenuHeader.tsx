import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';

import { DetailHeader } from './DetailHeader';

type MenuHeaderProps = { title: string; subtitle?: string; actions: SheetAction[] };

/** A `DetailHeader` with its "…" menu, which is left out when there are no `actions`. */
export function MenuHeader({ title, subtitle, actions }: MenuHeaderProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <DetailHeader
        title={title}
        subtitle={subtitle}
        onOpenMenu={actions.length > 0 ? () => setIsMenuOpen(true) : undefined}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={title}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
