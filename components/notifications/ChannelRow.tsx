import { type ReactElement, type ReactNode, useState } from 'react';

import { type IconName, IconTile, ListRow, Toggle } from '@/components/core';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { type Channel, CHANNEL_LABELS } from '@/lib/channels';

type ChannelRowProps = {
  channel: Channel;
  subtitle?: string;
  isOn: boolean;
  /** False when the server has no gateway for the channel. */
  isAvailable?: boolean;
  /** Moves the toggle before `onChange` finishes. Pass false when the user has another step to complete. */
  isOptimistic?: boolean;
  onChange: (isOn: boolean) => Promise<unknown>;
  /** Rendered below the subtitle. */
  children?: ReactNode;
};

const ICONS: Record<Channel, IconName> = { push: 'notifications', email: 'mail', sms: 'sms' };

export function ChannelRow({
  channel,
  subtitle,
  isOn,
  isAvailable = true,
  isOptimistic = true,
  onChange,
  children,
}: ChannelRowProps): ReactElement {
  const [optimisticValue, setOptimisticValue] = useState<boolean | null>(null);

  const [changeChannel] = useExclusiveAction(async (nextValue: boolean) => {
    if (isOptimistic) setOptimisticValue(nextValue);
    await onChange(nextValue);
    setOptimisticValue(null);
  });

  return (
    <ListRow
      leading={<IconTile icon={ICONS[channel]} tone={isAvailable ? 'info' : 'neutral'} />}
      title={CHANNEL_LABELS[channel]}
      subtitle={isAvailable ? subtitle : 'Not available right now'}
      trailing={
        <Toggle
          accessibilityLabel={CHANNEL_LABELS[channel]}
          isOn={optimisticValue ?? isOn}
          isDisabled={!isAvailable}
          onChange={changeChannel}
        />
      }
    >
      {isAvailable && children}
    </ListRow>
  );
}
