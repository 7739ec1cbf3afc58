import type { LocationAccess } from '@/types/geo';

export function canLocate(access: LocationAccess): boolean {
  return access === 'precise' || access === 'approximate';
}
