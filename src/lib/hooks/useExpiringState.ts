import { useEffect, useState } from 'react';

/** State that returns to null `durationMs` after it was last set. */
export function useExpiringState<Value extends object>(
  durationMs: number,
): [Value | null, (value: Value | null) => void] {
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => setValue(null), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);

  return [value, setValue];
}
