import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Reads a remote query again whenever its screen comes back into view. */
export function useRefreshOnReturn({ refetch }) {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
