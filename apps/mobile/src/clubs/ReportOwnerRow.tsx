import type { ReportTarget } from '@scenic/core/moderation/contract';
import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../account/accountStore';
import { queries } from '../api/client';
import { ReportSheet } from '../moderation/ReportMenu';
import { ListRow } from '../ui/ListRow';

interface ReportOwnerRowProps extends ReportTarget {
  clubId: string;
  title: string;
}

/** Reports words that a club's owner answers for. It draws nothing for the owner. */
export function ReportOwnerRow({ clubId, title, ...target }: ReportOwnerRowProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const profile = useProfile();
  const { data } = useQuery(queries.clubs.members.queryOptions({ input: { clubId } }));
  const owner = data?.items.find(({ role }) => role === 'owner');
  if (!owner || owner.id === profile?.id) return null;
  return (
    <>
      <ListRow icon={Flag} title={title} onPress={() => setOpen(true)} />
      {isOpen && <ReportSheet {...target} author={owner} onClose={() => setOpen(false)} />}
    </>
  );
}
