import {useState} from 'react';

// `options` is a list of `[value, label]` pairs throughout.

export function Section({title, children}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Field({label, children}) {
  return (
    <label className="field">
      <span>{label}</span>
      {children}
    </label>
  );
}

export function Switch({label, isOn, onChange}) {
  return (
    <Field label={label}>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </Field>
  );
}

export function Select({label, value, options, onChange}) {
  return (
    <Field label={label}>
      <select value={value} onChange={event => onChange(event.target.value)}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </Field>
  );
}

export function Segments({label, value, options, onChange}) {
  return (
    <div className="field" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

export function Slider({label, value, unit, min, max, onChange}) {
  return (
    <Field label={label}>
      <input
        type="range"
        min={min}
        max={max}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
      <span className="value" aria-hidden>
        {Math.round(value) + unit}
      </span>
    </Field>
  );
}

/** Shows the typed text while it has the focus, and reports only complete values in range. */
export function NumberField({label, value, fractionDigits = 0, min, max, onChange}) {
  const [draft, setDraft] = useState(null);

  function handleChange({target}) {
    setDraft(target.value);
    if (target.valueAsNumber >= min && target.valueAsNumber <= max) {
      onChange(target.valueAsNumber);
    }
  }

  return (
    <Field label={label}>
      <input
        type="number"
        step="any"
        value={draft ?? value?.toFixed(fractionDigits) ?? ''}
        onChange={handleChange}
        onBlur={() => setDraft(null)}
      />
    </Field>
  );
}
