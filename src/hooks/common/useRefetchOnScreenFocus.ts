import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches a query whenever its screen gains the focus, unless a request is in flight. */
export function useRefetchOnScreenFocus({
  refetch,
  isEnabled,
}: Pick<UseQueryResult, 'refetch' | 'isEnabled'>): void {
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) void refetch({ cancelRefetch: false });
    }, [isEnabled, refetch]),
  );
}
