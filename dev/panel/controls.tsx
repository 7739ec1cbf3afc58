import type { ReactElement, ReactNode } from 'react';

type PanelSectionProps = { title: string; children: ReactNode };

export function PanelSection({ title, children }: PanelSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="controls">{children}</div>
    </section>
  );
}

type PanelButtonProps = { label: string; onClick: () => void };

export function PanelButton({ label, onClick }: PanelButtonProps): ReactElement {
  return (
    <button type="button" onClick={onClick}>
      {label}
    </button>
  );
}

type PanelChoiceProps<Value extends string> = {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
};

export function PanelChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  return (
    <fieldset role="radiogroup">
      <legend>{label}</legend>
      {options.map((option) => (
        <button
          key={option}
          type="button"
          role="radio"
          aria-checked={option === value}
          onClick={() => onChange(option)}
        >
          {option}
        </button>
      ))}
    </fieldset>
  );
}
