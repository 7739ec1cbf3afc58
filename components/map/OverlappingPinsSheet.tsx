import type { ReactElement } from 'react';

import { PIN_TYPE_LABELS } from '@/constants/labels';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/lib/format/date';
import { hasCreationDate } from '@/lib/pins/creationDate';
import { sortPinsByActivity } from '@/lib/pins/sort';
import { formatCount } from '@/lib/text';
import { MINUTE_MS } from '@/lib/time';
import type { Pin } from '@/types/pin';

import { PIN_TYPE_STYLES } from '../pins/pinTypeStyles';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const MAX_ROW_COUNT = 30;

type Props = { pins: readonly Pin[]; onPinPress: (pinId: string) => void; onClose: () => void };

/** Pins on one spot share their address, and often their default name. */
function describePin(pin: Pin, nowMs: number): string {
  const origin = hasCreationDate(pin)
    ? `saved ${formatAge(Date.parse(pin.createdAt), nowMs)}`
    : 'imported';
  return `${PIN_TYPE_LABELS[pin.type]} · ${origin}`;
}

/** Lists pins that are too close together for any zoom to separate. */
export function OverlappingPinsSheet({ pins, onPinPress, onClose }: Props): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const footnote = pins.length > MAX_ROW_COUNT ? 'Older ones are in the Pins list.' : undefined;
  return (
    <Sheet title={`${formatCount(pins.length, 'pin')} here`} onClose={onClose}>
      <ListGroup footnote={footnote}>
        {sortPinsByActivity(pins)
          .slice(0, MAX_ROW_COUNT)
          .map((pin) => (
            <ListRow
              key={pin.id}
              icon={PIN_TYPE_STYLES[pin.type].icon}
              iconColor={PIN_TYPE_STYLES[pin.type].color}
              label={pin.name}
              description={describePin(pin, nowMs)}
              onPress={() => {
                onClose();
                onPinPress(pin.id);
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
