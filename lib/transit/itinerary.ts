import type { RouteOption, TransitLeg } from '@/types/route';

export function selectRides({ legs }: RouteOption): TransitLeg[] {
  return legs.filter(({ mode }) => mode !== 'walk');
}
