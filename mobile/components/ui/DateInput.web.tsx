import { useState, type ReactElement } from "react";
import type { DateInputProps } from "./dateInputProps";
import { inputBox } from "./Input";

export function DateInput({ label, value, onChange, min, max, invalid }: DateInputProps): ReactElement {
  // A browser reports every keystroke, such as the year 0002 on the way to 2026. Only whole dates go out.
  const [partial, setPartial] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={partial ?? value ?? ""}
      min={min}
      max={max ?? "9999-12-31"}
      onChange={({ target }) => {
        const whole = target.value >= "1000";
        setPartial(whole ? null : target.value);
        if (whole) onChange(target.value);
      }}
      onBlur={() => setPartial(null)}
      className={`${inputBox(invalid)} w-full px-4 text-[16px] text-ink`}
      style={{ colorScheme: "light dark", fontFamily: "system-ui, sans-serif" }}
    />
  );
}
