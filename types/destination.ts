import type { Point } from './geo';
import type { PinType } from './pin';

/** The target of directions. `pinId` is null for a Home or Work slot without a pin. */
export type Destination = Point & { pinId: string | null; name: string; type: PinType };
