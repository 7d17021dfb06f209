import type { QueryKey } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useChange } from '../api/useChange';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FailureBanner } from '../ui/FailureBanner';
import type { Glyph } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface ConfirmedRowProps {
  icon: Glyph;
  words: { title: string; text: string; action: string };
  send: () => Promise<unknown>;
  outdates: QueryKey[];
  onDone?: () => void;
}

/** A row for a change that cannot be undone, which it first asks about. */
export function ConfirmedRow({ icon, words, ...options }: ConfirmedRowProps): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const change = useChange({ ...options, showsFailure: true });
  return (
    <>
      <ListRow icon={icon} title={words.title} onPress={() => setAsking(!change.isPending)} />
      <FailureBanner error={change.error} />
      {isAsking && (
        <ConfirmDialog
          {...words}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            change.mutate();
          }}
        />
      )}
    </>
  );
}
