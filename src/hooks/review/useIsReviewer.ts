import { useProfile } from '~/hooks/useProfile';

export function useIsReviewer(): boolean {
  return useProfile().data?.roles.some((role) => role !== 'member') ?? false;
}
