import { useEffect, useRef } from "react";

/** For clearing a form's field once the one it depends on has another value. */
export function useWhenChanged(value: unknown, react: () => void): void {
  const last = useRef(value);
  useEffect(() => {
    if (last.current === value) return;
    last.current = value;
    react();
  });
}
