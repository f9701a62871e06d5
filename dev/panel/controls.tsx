import { useActionState, type ReactElement, type ReactNode } from 'react';

export const Card = ({ title, children }: { title: string; children: ReactNode }): ReactElement => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

interface Action {
  label: string;
  chosen?: boolean;
  disabled?: boolean;
  run(): unknown;
}

/** A row of buttons, with the reason beneath it when one of them fails. */
export const Actions = ({ actions }: { actions: Action[] }): ReactElement => {
  const [problem, perform] = useActionState(async (_: string, { run }: Action) => {
    try {
      await run();
      return '';
    } catch (error) {
      return (error as Error).message;
    }
  }, '');

  return (
    <form className="actions">
      {actions.map(action => (
        <button
          key={action.label}
          aria-pressed={action.chosen}
          disabled={action.disabled}
          formAction={() => perform(action)}
        >
          {action.label}
        </button>
      ))}
      {problem && <p role="alert">{problem}</p>}
    </form>
  );
};

interface SwitchProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export const Switch = ({ label, on, onChange }: SwitchProps): ReactElement => (
  <label className="setting">
    {label}
    <input
      type="checkbox"
      role="switch"
      checked={on}
      onChange={event => onChange(event.target.checked)}
    />
  </label>
);

export const capitalized = (word: string): string => word[0].toUpperCase() + word.slice(1);
